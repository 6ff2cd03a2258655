import { messagePreview } from '@freelancer-client-work/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useSyncExternalStore } from 'react';
import { useInFront } from '../context/inFront';
import { useSession } from '../context/session';
import { announce } from '../utils/announce';
import { useAction, useList } from './queries';
import { useOnline } from './useOnline';

const MATCHES_AT_ONCE = 4;

const hearNothing = () => () => {};

/** While a conversation covers the tabs, each of its messages would draw them again. */
function useStoreInFront({ subscribe, get }) {
  return useSyncExternalStore(useInFront() ? subscribe : hearNothing, get);
}

export const useUnreadTotal = () => useStoreInFront(useSession().chat.unreadTotal);

/** The live list of conversations, in the shape of a `useList` query. */
export function useConversations() {
  const { chat } = useSession();
  const { items, status, error, hasMore, loadingMore } = useStoreInFront(chat.list);
  const online = useOnline();
  const refetch = () => chat.refreshList().then(chat.list.get);
  return {
    data: status === 'ready' ? { items } : undefined,
    error,
    isPaused: !online,
    hasNextPage: hasMore,
    isFetchingNextPage: loadingMore,
    isFetchNextPageError: hasMore && Boolean(error),
    fetchNextPage: chat.loadMoreList,
    refetch,
  };
}

/** Two lists: the `conversations` whose person or job matches `q`, and the `messages` that do. */
export function useChatSearch(q) {
  const { api } = useSession();
  const options = { passing: true, staleTime: 0 };
  return {
    conversations: useList(
      'conversation',
      api.conversations.list,
      { q, limit: MATCHES_AT_ONCE },
      options,
    ),
    messages: useList('message', api.messages.search, { q }, options),
  };
}

/** Holds a conversation open for a screen, at the message numbered `seq` if there is one. */
export function useThread(id, seq) {
  const { chat } = useSession();
  const thread = chat.thread(id);
  useLayoutEffect(() => thread.open({ seq }), [thread, seq]);
  useFocusEffect(useCallback(() => thread.show(), [thread]));

  // A message for any other conversation gets a banner, which is announced by itself.
  useEffect(
    () =>
      chat.onIncoming(({ message, conversation, onScreen }) => {
        if (!onScreen || conversation.id !== id) return;
        announce(`${conversation.peer.displayName}: ${messagePreview(message)}`);
      }),
    [chat, id],
  );
  return thread;
}

/** It is drawn a task after it changes, so that a send leaves first and a burst is drawn once. */
export function useTimeline({ timeline }) {
  const subscribe = useCallback(
    (draw) => {
      let timer;
      const stop = timeline.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(draw);
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [timeline],
  );
  return useSyncExternalStore(subscribe, timeline.get);
}

export const useBlock = () => useAction('block', useSession().api.blocks.add);

export const useReport = () => useSession().api.messages.report;
