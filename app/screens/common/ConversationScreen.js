import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DealStrip } from '../../components/chat/DealStrip';
import { FileHost } from '../../components/files/FileHost';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useThread } from '../../hooks/chat';
import { useFileHost } from '../../hooks/files';
import { useStartReply } from '../../hooks/useComposer';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { useStore } from '../../utils/useStore';
import { Footer } from './conversation/Footer';
import { History } from './conversation/History';
import { MessageMenu } from './conversation/MessageMenu';

/** Opens at the message numbered `seq` if the route has one, as a search result does. */
export function ConversationScreen({ navigation, route: { params } }) {
  const { id } = params;
  const { userId, chat } = useSession();
  const thread = useThread(id, Number(params.seq) || undefined);
  const conversation = useStore(thread.conversation);
  const startReply = useStartReply(id);
  const [menu, setMenu] = useState(null);
  const { bottom } = useSafeAreaInsets();
  const input = useRef(null);
  const list = useRef(null);

  // Every row gets `actions`, so it must not follow the whole record, which each message changes.
  const peerName = conversation?.peer.displayName ?? '';
  const canSend = Boolean(conversation?.canSend);

  function showMenu(entry) {
    Keyboard.dismiss();
    setMenu({ chosen: entry, open: true, at: Date.now() });
  }

  const actions = {
    ...thread,
    userId,
    showMenu,
    progressOf: chat.progress,
    nameOf: (senderId, self = 'You') => (senderId === userId ? self : peerName),
    canReply: ({ seq, deleted }) => canSend && seq !== null && !deleted,
    jumpTo(seq) {
      Keyboard.dismiss();
      thread.jumpTo(seq);
    },
    hold(entry) {
      Haptics.selectionAsync();
      showMenu(entry);
    },
    reply(entry) {
      startReply(entry);
      input.current?.focus();
    },
  };

  const openSubject = (subject) => navigation.navigate(ROUTES[subject.type], { id: subject.id });

  return (
    <FileHost {...useFileHost(id)}>
      {conversation?.job && (
        <DealStrip job={conversation.job} deal={conversation.deal} onOpen={openSubject} />
      )}
      <View style={styles.body}>
        {/* All of it rides up under the header, so the keyboard causes no layout or scrolling. */}
        <KeyboardStickyView offset={{ opened: bottom }} style={layout.fill}>
          <History ref={list} thread={thread} conversation={conversation} actions={actions} />
          {conversation && (
            <Footer
              ref={input}
              thread={thread}
              conversation={conversation}
              nameOf={actions.nameOf}
              onSent={() => list.current?.goToEnd()}
            />
          )}
        </KeyboardStickyView>
      </View>
      {menu && (
        <MessageMenu
          key={menu.chosen.id}
          {...menu}
          actions={actions}
          onClose={() => setMenu({ ...menu, open: false })}
        />
      )}
    </FileHost>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderTopColor: colors.border },
});
