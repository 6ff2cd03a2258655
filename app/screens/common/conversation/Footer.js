import { CLOSED_NOTICES, messagePreview } from '@freelancer-client-work/rules';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClosedNotice } from '../../../components/chat/ClosedNotice';
import { Composer } from '../../../components/chat/Composer';
import { RetryAllBar } from '../../../components/chat/RetryAllBar';
import { useUnblock } from '../../../hooks/account';
import { useComposer } from '../../../hooks/useComposer';
import { colors } from '../../../styles/tokens';
import { copy } from '../../../utils/copy';
import { useNews } from '../../../utils/useNews';

const countRetryable = ({ entries }) => entries.filter(({ failure }) => failure?.retryable).length;

function lastFailure({ entries }) {
  const entry = entries.findLast(({ failure }) => failure);
  return entry && `Not sent: ${messagePreview(entry)}`;
}

/** The composer, or why there is none. Only this part is drawn again by a keystroke. */
export function Footer({ ref, thread, conversation, nameOf, onSent }) {
  const { id, canSend, closedReason, peer } = conversation;
  const { bottom } = useSafeAreaInsets();
  const composer = useComposer(id, { disabled: !canSend, onSent });
  const unblock = useUnblock();
  const { timeline } = thread;
  const failed = useSyncExternalStore(timeline.subscribe, () => countRetryable(timeline.get()));
  useNews(useSyncExternalStore(timeline.subscribe, () => lastFailure(timeline.get())));
  useNews(CLOSED_NOTICES[closedReason]);

  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      {failed > 1 && <RetryAllBar count={failed} onPress={thread.retryAll} />}
      {canSend ? (
        <Composer ref={ref} nameOf={nameOf} {...composer} />
      ) : (
        <ClosedNotice
          reason={closedReason}
          draft={composer.text}
          onCopy={copy}
          onUnblock={() => unblock.run(peer.id, thread.reload)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
});
