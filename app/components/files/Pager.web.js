import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

const ZOOM = 2.5;
const SWIPE = 60;
const HEADER = size.touch + space.sm;
const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** A tap zooms in on its place, and the page then scrolls. */
function Page({ file, uri, onSwipe }) {
  const screen = useWindowDimensions();
  const frame = useRef(null);
  const touchedAt = useRef(0);
  const [focus, setFocus] = useState(null);

  const fit = Math.min(screen.width / file.width, (screen.height - HEADER) / file.height);
  const scale = focus ? fit * ZOOM : fit;
  const shape = { width: file.width * scale, height: file.height * scale };

  useLayoutEffect(() => {
    const { scrollWidth, scrollHeight, clientWidth, clientHeight } = frame.current;
    if (!focus) return;
    frame.current.scrollLeft = focus.x * scrollWidth - clientWidth / 2;
    frame.current.scrollTop = focus.y * scrollHeight - clientHeight / 2;
  }, [focus]);

  function toggleZoom({ nativeEvent: { offsetX = shape.width / 2, offsetY = shape.height / 2 } }) {
    setFocus(focus ? null : { x: offsetX / shape.width, y: offsetY / shape.height });
  }

  function endTouch({ changedTouches: [{ pageX }] }) {
    const moved = touchedAt.current - pageX;
    if (!focus && Math.abs(moved) > SWIPE) onSwipe(Math.sign(moved));
  }

  return (
    <View
      ref={frame}
      style={[styles.page, !focus && styles.swipeable]}
      onTouchStart={({ touches }) => (touchedAt.current = touches[0].pageX)}
      onTouchEnd={endTouch}
    >
      <Pressable
        role="button"
        aria-label={focus ? 'Zoom out' : 'Zoom in'}
        style={[styles.picture, shape, { cursor: focus ? 'zoom-out' : 'zoom-in' }]}
        onPress={toggleZoom}
      >
        {uri && (
          <Image
            source={{ uri }}
            accessibilityLabel={file.fileName}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Pressable>
    </View>
  );
}

export function Pager({ pages, index, header, footer, onIndexChange, onClose }) {
  const step = (by) => pages[index + by] && onIndexChange(index + by);

  const onKey = useEffectEvent(({ key }) => STEPS[key] && step(STEPS[key]));
  useEffect(() => {
    const listener = (event) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  const arrow = (by, icon, label, side) =>
    pages[index + by] && (
      <IconButton
        {...{ icon, label }}
        color="onBrand"
        style={[styles.arrow, { [side]: space.sm }]}
        onPress={() => step(by)}
      />
    );

  return (
    <Modal visible aria-label="Image" onRequestClose={onClose}>
      <View style={styles.header}>{header}</View>
      <Page key={index} {...pages[index]} onSwipe={step} />
      {arrow(-1, 'chevron-back', 'Previous image', 'left')}
      {arrow(1, 'chevron-forward', 'Next image', 'right')}
      <View style={styles.footer}>{footer}</View>
    </Modal>
  );
}

const OVER = { position: 'absolute', zIndex: 1 };

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: HEADER, overflow: 'auto', backgroundColor: colors.night },
  // Otherwise the browser takes a sideways swipe for Back.
  swipeable: { touchAction: 'pinch-zoom' },
  picture: { margin: 'auto' },
  header: { ...OVER, top: 0, width: '100%' },
  footer: { ...OVER, bottom: 0, width: '100%', pointerEvents: 'box-none' },
  arrow: { ...OVER, top: '50%', borderRadius: radius.round, backgroundColor: colors.scrim },
});
