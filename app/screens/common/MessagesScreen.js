import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { latestLine, matchingLine } from '../../components/chat/lines';
import { QueryList } from '../../components/common/QueryList';
import { SearchField } from '../../components/common/SearchField';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ShowMore } from '../../components/common/ShowMore';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useChatSearch, useConversations } from '../../hooks/chat';
import { useDraftText } from '../../hooks/useComposer';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { useDebounced } from '../../utils/useDebounced';
import { useNow } from '../../utils/useNow';

const HOW_TO_START = {
  client: "Open a freelancer's profile or proposal, and tap Message.",
  freelancer: 'Clients can write to you here, and you can ask about any invitation or offer.',
};

const NO_MATCH = {
  icon: 'search-outline',
  title: 'Nothing found',
  text: "Try a name, a job, a word from a message or a file's name.",
};

function Conversation({ conversation, now, onOpen }) {
  const { userId } = useSession();
  const { id, peer, job, unsent, lastMessageAt, unreadCount } = conversation;
  const draft = useDraftText(id);
  return (
    <ConversationCard
      peer={peer}
      job={job}
      time={unsent?.sentAt ?? lastMessageAt}
      now={now}
      line={latestLine(conversation, { draft, userId })}
      unreadCount={unreadCount}
      onPress={() => onOpen({ id })}
    />
  );
}

function AllConversations(row) {
  const { role } = useSession();
  return (
    <QueryList
      query={useConversations()}
      renderItem={(conversation) => <Conversation conversation={conversation} {...row} />}
      empty={{ icon: 'chatbubbles-outline', title: 'No messages yet', text: HOW_TO_START[role] }}
    />
  );
}

function Results({ q, now, onOpen }) {
  const { userId } = useSession();
  const { conversations, messages } = useChatSearch(q);
  const found = conversations.data?.items ?? [];

  const header = (
    <>
      {found.length > 0 && <SectionTitle title="People and jobs" />}
      {found.map((conversation) => (
        <Conversation key={conversation.id} conversation={conversation} now={now} onOpen={onOpen} />
      ))}
      <ShowMore query={conversations} />
      {messages.data?.items.length > 0 && <SectionTitle title="In messages" />}
    </>
  );

  const renderHit = (message) => (
    <ConversationCard
      peer={message.conversation.peer}
      job={message.conversation.job}
      time={message.sentAt}
      now={now}
      line={matchingLine(message, { q, userId })}
      onPress={() => onOpen({ id: message.conversationId, seq: message.seq })}
    />
  );

  const nobody = conversations.data && found.length === 0;
  return (
    <QueryList
      query={messages}
      header={header}
      renderItem={renderHit}
      empty={nobody ? NO_MATCH : null}
    />
  );
}

export function MessagesScreen({ navigation }) {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const now = useNow();
  const open = (params) => navigation.navigate(ROUTES.conversation, params);

  return (
    <View style={layout.fill}>
      <SearchField
        label="Search messages"
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      {typed && q ? (
        <Results q={q} now={now} onOpen={open} />
      ) : (
        <AllConversations now={now} onOpen={open} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginTop: space.sm, marginBottom: space.xs },
});
