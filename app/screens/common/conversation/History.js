import { useState } from 'react';
import { View } from 'react-native';
import { Timeline } from '../../../components/chat/Timeline';
import { TimelineSkeleton } from '../../../components/chat/TimelineSkeleton';
import { EmptyState } from '../../../components/common/EmptyState';
import { NotLoaded } from '../../../components/common/NotLoaded';
import { useTimeline } from '../../../hooks/chat';
import { useOnline } from '../../../hooks/useOnline';
import { layout } from '../../../styles/layout';

function Nothing({ timeline: { status, error, hasOlder, pagingError }, conversation, thread }) {
  const online = useOnline();
  if (status === 'ready' && !hasOlder && conversation) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        text={conversation.canSend && `Say hello to ${conversation.peer.displayName}.`}
      />
    );
  }
  if (online && !error && !pagingError) return <TimelineSkeleton />;
  const refetch = error ? thread.reload : thread.loadOlder;
  return <NotLoaded query={{ error: error ?? pagingError, isPaused: !online, refetch }} />;
}

function useJumpCount(anchor) {
  const [last, setLast] = useState({ anchor, count: 0 });
  if (anchor && anchor !== last.anchor) setLast({ anchor, count: last.count + 1 });
  return last.count;
}

/** The messages, or why there are none to show. */
export function History({ ref, thread, conversation, actions }) {
  const timeline = useTimeline(thread);
  const jumps = useJumpCount(timeline.anchor);
  if (timeline.entries.length === 0) {
    return (
      <View style={[layout.fill, { justifyContent: 'center' }]}>
        <Nothing timeline={timeline} conversation={conversation} thread={thread} />
      </View>
    );
  }
  return (
    <Timeline
      ref={ref}
      // A new list opens in its place at once, where an old one would be seen to scroll there.
      key={`${timeline.viewKey} ${jumps}`}
      timeline={timeline}
      unreadCount={conversation?.unreadCount}
      actions={actions}
    />
  );
}
