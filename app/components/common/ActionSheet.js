import { LinkRow } from './LinkRow';
import { Sheet } from './Sheet';
import { useWhenGone } from './useWhenGone';

/** A menu. `actions` are `{ icon, title, detail, tone, disabled, movesFocus, onPress }`, or false. */
export function ActionSheet({ actions, ...sheet }) {
  const { whenGone, onDismiss } = useWhenGone();

  function choose(action) {
    sheet.onClose();
    whenGone(action.onPress, action);
  }

  return (
    <Sheet {...sheet} onDismiss={onDismiss}>
      {actions.filter(Boolean).map((action) => (
        <LinkRow acts key={action.title} {...action} onPress={() => choose(action)} />
      ))}
    </Sheet>
  );
}
