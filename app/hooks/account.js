import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/session';
import { toast } from '../utils/toast';
import { useAction, useList } from './queries';

const ME = ['me'];

export function useMe() {
  const { api } = useSession();
  return useQuery({ queryKey: ME, queryFn: () => api.account.get() });
}

export function useSaveProfile() {
  const { api, queryClient } = useSession();
  return async (changes) => queryClient.setQueryData(ME, await api.account.update(changes));
}

/** The switch moves at once, and back if the server does not take it. */
export function useSetAlert() {
  const { api, queryClient } = useSession();
  const show = (type, on) =>
    queryClient.setQueryData(ME, (me) => me && { ...me, notify: { ...me.notify, [type]: on } });

  return (type, on) => {
    queryClient.cancelQueries({ queryKey: ME });
    show(type, on);
    api.account.update({ notify: { [type]: on } }).catch((error) => {
      show(type, !on);
      toast.failure(error);
    });
  };
}

export const useChangePassword = () => useSession().api.account.changePassword;

export const useBlockedPeople = () =>
  useList('block', useSession().api.blocks.list, {}, { staleTime: 0 });

export const useUnblock = () => useAction('block', useSession().api.blocks.remove);
