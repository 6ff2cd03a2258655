import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * A screen's form that starts from `values`. Its changes are a draft until they are saved or
 * discarded, so they outlast a restart or an ended session. Render `dialog`. `save` calls
 * `onSave`, says `done` if given, and goes back, or else calls `leave` with what was saved.
 */
export function useEditor({ schema, values, draftKey, onSave, done, leave }) {
  const navigation = useNavigation();
  const { drafts } = useSession();
  const [restored] = useState(() => drafts.get(draftKey));
  const form = useSchemaForm(schema, { ...values, ...restored });
  const { subscribe, submit, isDirty, isSubmitting } = form;
  const dropDraft = () => drafts.remove(draftKey);
  const dialog = useLeaveGuard({ isDirty: isDirty || Boolean(restored), isSubmitting }, dropDraft);

  useEffect(() => {
    function callback({ type, name, values: typed }) {
      const draft = drafts.get(draftKey);
      // A list is kept whole. Adding or removing one of its rows comes with no type.
      const field = name?.split('.')[0];
      if (field && (type === 'change' || draft))
        drafts.set(draftKey, { ...draft, [field]: typed[field] });
    }
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, drafts, draftKey]);

  const save = submit(async (checked) => {
    const saved = await onSave(checked);
    dropDraft();
    if (done) toast.success(done);
    if (!navigation.isFocused()) return;
    if (leave) leave(saved);
    else navigation.goBack();
  });

  return { ...form, save, dialog };
}
