import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// More than the list's footer, which a short list opens with out of view.
const NEAR_END = 40;
const LIT_FOR = 2500;
const DRAWN_AHEAD = 200;
// For its first 100 ms FlashList holds on to an index, so a page put above would move it.
const SETTLES_IN = 150;
// How much of what came before stays in view, by the anchor's reason.
const ROOM_ABOVE = { unread: 72, jump: 160 };
// Scroll views stop at their end, also when the last message is taller than the screen.
const AT_THE_END = { initialScrollIndexParams: { viewOffset: 1e6 } };

function openingProps({ entries, anchor }) {
  if (!anchor) return AT_THE_END;
  return {
    initialScrollIndex: entries.findIndex(({ id }) => id === anchor.id),
    initialScrollIndexParams: { viewOffset: -ROOM_ABOVE[anchor.reason] },
  };
}

/** Whether `delay` has passed since `started` came true. */
function useElapsed(started, delay) {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!started) return undefined;
    const timer = setTimeout(() => setElapsed(true), delay);
    return () => clearTimeout(timer);
  }, [started, delay]);
  return elapsed;
}

/**
 * Keeps the FlashList in `list` where its reader wants it. It opens at the timeline's anchor, moves
 * with the newest message while they are at the end, and stays still while they read history.
 */
export function usePlace(list, latest) {
  const animated = !useReducedMotion();
  const [opening] = useState(latest);
  const [loaded, setLoaded] = useState(false);
  const [away, setAway] = useState(false);
  const settled = useElapsed(loaded, SETTLES_IN);
  const lit = opening.anchor?.reason === 'jump';
  const faded = useElapsed(loaded && lit, LIT_FOR);
  const following = useRef(!opening.anchor);
  const last = useRef({ offset: 0, height: 0 });
  const lastCount = useRef(latest.entries.length);

  const timeline = settled ? latest : opening;
  const { entries, hasNewer } = timeline;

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

  const onSettled = useEffectEvent(() => keepUp(animated));
  useEffect(() => {
    if (settled) onSettled();
  }, [settled]);

  // A browser reports the new size a frame or two after this.
  function onCommitLayoutEffect() {
    if (entries.length > lastCount.current) keepUp(animated);
    lastCount.current = entries.length;
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Only moving up lets go of the end. On the way down, the list may be catching up with it.
    // It also moves up by itself, when new rows turn out shorter than it guessed.
    const shrank = contentSize.height < last.current.height;
    const movedUp = contentOffset.y < last.current.offset && !shrank;
    last.current = { offset: contentOffset.y, height: contentSize.height };
    follow(!hasNewer && (toEnd < NEAR_END || (following.current && !movedUp)));
    if (shrank && toEnd >= NEAR_END) keepUp(false);
  }

  function onLoad() {
    setLoaded(true);
    // A list that opens at its very top is not scrolled, so no event says whether its end shows.
    const { height } = list.current.getChildContainerDimensions();
    const toEnd = height - list.current.getWindowSize().height;
    if (opening.anchor) follow(!hasNewer && toEnd < list.current.getAbsoluteLastScrollOffset());
  }

  return {
    timeline,
    away: away || hasNewer,
    litId: lit && !faded ? opening.anchor.id : null,
    goToEnd,
    listProps: {
      ...openingProps(opening),
      // The rows in view are painted before any others are drawn.
      drawDistance: settled ? DRAWN_AHEAD : 0,
      onLoad,
      onScroll,
      onCommitLayoutEffect,
      onContentSizeChange: () => keepUp(animated && settled),
      onLayout: () => keepUp(false),
    },
  };
}
