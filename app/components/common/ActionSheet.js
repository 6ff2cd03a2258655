import { useRef } from 'react';
import { Platform } from 'react-native';
import { LinkRow } from './LinkRow';
import { Sheet } from './Sheet';

/** A menu. `actions` are `{ icon, title, detail, tone, disabled, onPress }`; false ones are skipped. */
export function ActionSheet({ actions, ...sheet }) {
  const chosen = useRef(null);

  function choose(action) {
    sheet.onClose();
    // iOS cannot present a dialog or a picker while this sheet is still leaving.
    if (Platform.OS === 'ios') chosen.current = action;
    else action();
  }

  function runChosen() {
    chosen.current?.();
    chosen.current = null;
  }

  return (
    <Sheet {...sheet} onDismiss={runChosen}>
      {actions.filter(Boolean).map((action) => (
        <LinkRow acts key={action.title} {...action} onPress={() => choose(action.onPress)} />
      ))}
    </Sheet>
  );
}
