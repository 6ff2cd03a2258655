import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lifts the messages along with the keyboard, on the UI thread and with no new layout. */
export function Scroller(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardChatScrollView
      {...props}
      offset={bottom}
      keyboardDismissMode="interactive"
      contentInsetAdjustmentBehavior="never"
    />
  );
}
