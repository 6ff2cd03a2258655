import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../components/common/useConfirm';

const QUESTION = {
  title: 'Discard your changes?',
  text: 'What you typed has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};

/** Asks before Back loses a form's changes. Gives the dialog to render. Submitting may leave freely. */
export function useLeaveGuard({ isDirty, isSubmitting }, onDiscard) {
  const navigation = useNavigation();
  const [confirm, dialog] = useConfirm();
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (!(await confirm(QUESTION))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
  return dialog;
}
