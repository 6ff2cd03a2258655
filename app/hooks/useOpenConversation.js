import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { ROUTES } from '../constants/routes';
import { useSession } from '../context/session';
import { toast } from '../utils/toast';
import { useOnline } from './useOnline';

/**
 * `open()` goes to the conversation with that person about that job. One that is in the Messages
 * list opens at once, offline too. Any other is started on the server.
 */
export function useOpenConversation({ userId, jobId = null }) {
  const { chat } = useSession();
  const navigation = useNavigation();
  const online = useOnline();
  const listedId = useSyncExternalStore(
    chat.list.subscribe,
    () => chat.list.get().items.find((one) => one.peer.id === userId && one.jobId === jobId)?.id,
  );
  const { mutate, isPending } = useMutation({
    mutationFn: () => chat.startConversation({ userId, jobId }),
  });
  const show = (id) => navigation.navigate(ROUTES.conversation, { id });

  function open() {
    if (listedId) return show(listedId);
    mutate(undefined, {
      onSuccess: ({ id }) => navigation.isFocused() && show(id),
      onError: toast.failure,
    });
  }

  return { open, canOpen: online || Boolean(listedId), isPending };
}
