import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { PeerTitle } from '../../../components/chat/PeerTitle';
import { ActionSheet } from '../../../components/common/ActionSheet';
import { HeaderTitle } from '../../../components/common/Header';
import { IconButton } from '../../../components/common/IconButton';
import { useConfirm } from '../../../components/common/useConfirm';
import { ROUTES } from '../../../constants/routes';
import { useSession } from '../../../context/session';
import { useUnblock } from '../../../hooks/account';
import { useBlock } from '../../../hooks/chat';
import { useStore } from '../../../utils/useStore';

const PEER_OF = { client: 'Freelancer', freelancer: 'Client' };

const blockQuestion = (name) => ({
  title: `Block ${name}?`,
  text: 'Neither of you will be able to send messages, and any invitations, proposals and offers between you will end. This conversation stays, and you can unblock them later.',
  action: 'Block',
  destructive: true,
});

function Title({ id, untilKnown }) {
  const { role, chat } = useSession();
  const thread = chat.thread(id);
  const name = useStore(thread.conversation)?.peer.displayName;
  const typing = useStore(thread.peerTyping);
  if (!name) return <HeaderTitle>{untilKnown}</HeaderTitle>;
  return <PeerTitle name={name} detail={PEER_OF[role]} typing={typing} />;
}

function Menu({ thread, conversation: { id, peer, jobId, closedReason } }) {
  const navigation = useNavigation();
  const { role } = useSession();
  const [open, setOpen] = useState(false);
  const [confirm, dialog] = useConfirm();
  const block = useBlock();
  const unblock = useUnblock();

  async function askAndBlock() {
    if (await confirm(blockQuestion(peer.displayName))) block.run(peer.id, thread.reload);
  }

  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }

  const blocked = closedReason === 'blocked_by_you';
  const actions = [
    {
      icon: 'folder-open-outline',
      title: 'Files',
      onPress: () => navigation.navigate(ROUTES.conversationFiles, { id }),
    },
    role === 'client' &&
      !closedReason && {
        icon: 'person-outline',
        title: 'View profile',
        onPress: () =>
          navigation.navigate(ROUTES.freelancer, { id: peer.id, ...(jobId && { jobId }) }),
      },
    blocked && {
      icon: 'lock-open-outline',
      title: 'Unblock',
      onPress: () => unblock.run(peer.id, thread.reload),
    },
    !blocked &&
      closedReason !== 'peer_deleted' && {
        icon: 'ban-outline',
        title: 'Block',
        tone: 'danger',
        onPress: askAndBlock,
      },
  ];

  return (
    <>
      <IconButton icon="ellipsis-vertical" label="Conversation options" onPress={show} />
      <ActionSheet
        visible={open}
        title={peer.displayName}
        actions={actions}
        onClose={() => setOpen(false)}
      />
      {dialog}
    </>
  );
}

function LiveMenu({ id }) {
  const thread = useSession().chat.thread(id);
  const conversation = useStore(thread.conversation);
  return conversation && <Menu thread={thread} conversation={conversation} />;
}

/** The screen's options: the other person, and the conversation's menu. */
export const peerHeader = ({ route }) => ({
  headerTitle: ({ children }) => <Title id={route.params.id} untilKnown={children} />,
  headerRight: () => <LiveMenu id={route.params.id} />,
  // A swipe on a message answers it, so on iOS only the edge goes back.
  fullScreenGestureEnabled: false,
});
