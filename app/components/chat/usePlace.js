import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const NEAR_END = 96;
const LIT_FOR = 1800;
// How much of what came before stays in view, by the anchor's reason.
const ROOM_ABOVE = { unread: 72, jump: 160 };
// Scroll views stop at their end, also when the last message is taller than the screen.
const PAST_THE_END = { viewOffset: 1e6 };

const indexOf = (entries, anchor) => entries.findIndex(({ id }) => id === anchor.id);

function openingAt(entries, anchor) {
  const index = anchor ? indexOf(entries, anchor) : -1;
  if (index < 0) return { initialScrollIndexParams: PAST_THE_END };
  const initialScrollIndexParams = { viewOffset: -ROOM_ABOVE[anchor.reason] };
  return { initialScrollIndex: index, initialScrollIndexParams };
}

/**
 * Keeps the FlashList in `list` where its reader wants it: with the newest message while they are
 * at the end, still while they read history, and at the timeline's `anchor` when that changes.
 */
export function usePlace(list, { entries, anchor, hasNewer }, onSeen) {
  const animated = !useReducedMotion();
  const [opening] = useState(() => ({ anchor, props: openingAt(entries, anchor) }));
  const [away, setAway] = useState(false);
  const [faded, setFaded] = useState(null);
  const following = useRef(!anchor);
  const lastOffset = useRef(0);

  function follow(follows) {
    following.current = follows;
    setAway(!follows);
  }

  function goToEnd() {
    follow(true);
    list.current.scrollToEnd({ animated: false });
  }

  function keepUp(glide) {
    if (!following.current || hasNewer) return;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: glide });
  }

  function reportSeen() {
    if (!list.current?.getWindowSize().height) return;
    const { endIndex } = list.current.computeVisibleIndices();
    // Those that are still being sent have no number.
    const seen =
      entries[endIndex]?.seq ?? entries.findLast((entry, i) => i < endIndex && entry.seq)?.seq;
    if (seen) onSeen(seen);
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Only moving up lets go of the end. On the way down, the list may be catching up with it.
    const movedUp = contentOffset.y < lastOffset.current;
    lastOffset.current = contentOffset.y;
    follow(!hasNewer && (toEnd < NEAR_END || (following.current && !movedUp)));
    reportSeen();
  }

  /** A list that opens at an anchor may be too short to scroll, and then it is at its end. */
  function onLoad() {
    const { height } = list.current.getChildContainerDimensions();
    if (!hasNewer && height < list.current.getWindowSize().height) follow(true);
  }

  const goToAnchor = useEffectEvent(() => {
    following.current = false;
    list.current.scrollToIndex({ index: indexOf(entries, anchor), viewPosition: 0.3, animated });
  });
  useEffect(() => {
    if (!anchor) return undefined;
    if (anchor !== opening.anchor) goToAnchor();
    const timer = setTimeout(() => setFaded(anchor), LIT_FOR);
    return () => clearTimeout(timer);
  }, [anchor, opening]);

  return {
    away: away || hasNewer,
    litId: anchor?.reason === 'jump' && anchor !== faded ? anchor.id : null,
    goToEnd,
    listProps: {
      ...opening.props,
      onLoad,
      onScroll,
      onCommitLayoutEffect: reportSeen,
      onContentSizeChange: () => keepUp(animated && lastOffset.current > 0),
      onLayout: () => keepUp(false),
    },
  };
}
