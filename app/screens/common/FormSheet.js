import { BarNote, NEEDS_CONNECTION } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useOnline } from '../../hooks/useOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/**
 * A short form in a sheet. `children(control)` gives its fields, and `action` is the props of its
 * button. It closes once `onSend(values)` resolves. Closed any other way, it keeps what was typed.
 */
export function FormSheet({ schema, defaults, action, onSend, children, ...sheet }) {
  const online = useOnline();
  const { control, submit, reset, isSubmitting } = useSchemaForm(schema, defaults);

  async function send(values) {
    await onSend(values);
    sheet.onClose();
    reset();
  }

  const footer = (
    <>
      <BarNote note={!online && NEEDS_CONNECTION} />
      <Button {...action} busy={isSubmitting} disabled={!online} onPress={submit(send)} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {children(control)}
    </Sheet>
  );
}
