import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { toast } from '../utils/toast';

/**
 * A form checked by a schema from `rules`. `submit(send)` gives a press handler: it passes the async
 * `send` the cleaned values, and shows the server's refusal beside its field or else in a toast.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function showFailure(error) {
    const fields = Object.entries(error.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    if (fields.length === 0) toast.failure(error);
    for (const [name, message] of fields) form.setError(name, { message }, { shouldFocus: true });
  }

  const { isSubmitting, isDirty } = form.formState;
  const submit = (send) => async () => {
    if (!isSubmitting) await form.handleSubmit((values) => send(values).catch(showFailure))();
  };

  /** Props for a field whose return key moves on to the field `name`. */
  const thenFocus = (name) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  return { ...form, submit, thenFocus, isSubmitting, isDirty };
}
