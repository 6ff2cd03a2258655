import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
      <ScrollView
        // It takes a browser's first focus, so that a second Enter does not agree.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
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
      </ScrollView>
    </Overlay>
  );
  return [confirm, dialog];
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    margin: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.sm, padding: space.xl },
  text: { marginBottom: space.md },
});
