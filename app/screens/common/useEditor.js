import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * A screen's form that starts from `values`. Its changes are a draft until they are saved or
 * discarded, so they outlast a restart or an ended session. Render `dialog`. `save` calls
 * `onSave`, says `done` and goes back.
 */
export function useEditor({ schema, values, draftKey, onSave, done }) {
  const navigation = useNavigation();
  const { drafts } = useSession();
  const [restored] = useState(() => drafts.get(draftKey));
  const form = useSchemaForm(schema, { ...values, ...restored });
  const { subscribe, submit, isDirty, isSubmitting } = form;
  const dropDraft = () => drafts.remove(draftKey);
  const dialog = useLeaveGuard({ isDirty: isDirty || Boolean(restored), isSubmitting }, dropDraft);

  useEffect(() => {
    function callback({ type, name, values: typed }) {
      if (type === 'change') drafts.set(draftKey, { ...drafts.get(draftKey), [name]: typed[name] });
    }
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, drafts, draftKey]);

  const save = submit(async (checked) => {
    await onSave(checked);
    dropDraft();
    toast.success(done);
    if (navigation.isFocused()) navigation.goBack();
  });

  return { ...form, save, dialog };
}
