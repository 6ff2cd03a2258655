import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ROUTES } from '../constants/routes';
import { useSession } from '../context/session';
import { toast } from '../utils/toast';

/** `open({ userId, jobId })` goes to the conversation with that person, and starts it if need be. */
export function useOpenConversation() {
  const { chat } = useSession();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: (about) => chat.startConversation(about),
  });
  const open = (about) =>
    mutate(about, {
      onSuccess: ({ id }) => navigation.navigate(ROUTES.conversation, { id }),
      onError: toast.failure,
    });
  return { open, isPending };
}
