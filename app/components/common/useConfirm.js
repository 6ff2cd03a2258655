import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useWhenGone } from './useWhenGone';

/**
 * Gives `[confirm, dialog]`. Render `dialog`; `confirm({ title, text, action, cancel, destructive })`
 * opens it and resolves to the answer. It is not at the root, because iOS can only present it over
 * a sheet from inside that sheet.
 */
export function useConfirm() {
  const [question, setQuestion] = useState(null);
  const { whenGone, onDismiss } = useWhenGone();
  const confirm = (asked) =>
    new Promise((resolve) => setQuestion({ ...asked, resolve, open: true }));

  function answer(agreed) {
    setQuestion({ ...question, open: false });
    whenGone(() => question.resolve(agreed));
  }

  const dialog = question && (
    <Overlay
      visible={question.open}
      label={question.title}
      place="center"
      onClose={() => answer(false)}
      onDismiss={onDismiss}
    >
      <View style={styles.dialog}>
        <Text role="heading" aria-level={2} variant="title">
          {question.title}
        </Text>
        <Text color="secondary" style={styles.text}>
          {question.text}
        </Text>
        <Button
          kind={question.destructive ? 'danger' : 'primary'}
          title={question.action}
          onPress={() => answer(true)}
        />
        <Button
          kind="secondary"
          title={question.cancel ?? 'Cancel'}
          onPress={() => answer(false)}
        />
      </View>
    </Overlay>
  );
  return [confirm, dialog];
}

const styles = StyleSheet.create({
  dialog: {
    gap: space.sm,
    margin: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  text: { marginBottom: space.md },
});
