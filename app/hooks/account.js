import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/session';

export function useMe() {
  const { api } = useSession();
  return useQuery({ queryKey: ['me'], queryFn: () => api.account.get() });
}
