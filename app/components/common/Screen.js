import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

/** A scrolling page. Its `footer`, a BottomBar, rides on the keyboard, and fields stay clear of both. */
export function Screen({ footer, contentStyle, children }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={layout.fill}>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={(footer ? footerHeight : 0) + space.xxl}
        keyboardShouldPersistTaps="handled"
        // On iOS, a number pad and a long text have no key that closes the keyboard.
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: space.lg + bottom },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
