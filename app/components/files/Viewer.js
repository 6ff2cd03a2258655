import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size } from '../../styles/tokens';
import { ToastHost } from '../common/ToastHost';
import { useCloseOnBlur } from '../common/useCloseOnBlur';
import { Pager } from './Pager';
import { useShownCopy } from './useShownCopy';
import { ViewerFooter, ViewerHeader } from './ViewerBars';
import { isTall } from './wording';

/** Fitted to the screen, a long screenshot is a sliver. Here it fills the width and scrolls. */
function Reader({ file, uri, top, bottom }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      maximumZoomScale={4}
      style={[styles.reader, { height: height - top }]}
      contentContainerStyle={[styles.column, { paddingBottom: bottom }]}
    >
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={file.fileName}
        cachePolicy="none"
        style={{ width: '100%', aspectRatio: file.width / file.height }}
      />
    </ScrollView>
  );
}

/** Full-screen images. Each shows as its thumbnail until it has come in full. */
export function Viewer({ images, start, files, onHandOff, onClose }) {
  useCloseOnBlur(onClose);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(start);
  const [fitted, setFitted] = useState(false);
  const file = images[index];
  const copy = files.copyOf(file);
  const thumbnailOf = (image) => image && files.copyOf(image, { thumbnail: true });

  const full = useShownCopy(copy);
  const small = useShownCopy(thumbnailOf(file));
  const before = useShownCopy(thumbnailOf(images[index - 1]));
  const after = useShownCopy(thumbnailOf(images[index + 1]));
  const near = {
    [index - 1]: before?.uri,
    [index]: full.uri ?? small.uri,
    [index + 1]: after?.uri,
  };
  const pages = images.map((image, i) => ({ file: image, uri: near[i] ?? undefined }));

  const readable = isTall(file) && Boolean(full.uri);
  const reading = readable && !fitted;

  const header = (
    <View>
      <ViewerHeader
        file={file}
        place={images.length > 1 && `${index + 1} of ${images.length}`}
        handOffs={files.handOffs.filter((way) => way !== 'preview')}
        onHandOff={(way) => onHandOff(way, file)}
        onClose={onClose}
      />
      {reading && (
        <Reader
          key={file.id}
          file={file}
          uri={full.uri}
          top={insets.top}
          bottom={insets.bottom + 3 * size.control}
        />
      )}
      <ToastHost />
    </View>
  );
  const footer = (
    <ViewerFooter
      file={file}
      copy={copy}
      fit={readable && { fitted, toggle: () => setFitted(!fitted) }}
    />
  );

  return <Pager {...{ pages, start, index, header, footer, onClose }} onIndexChange={setIndex} />;
}

const styles = StyleSheet.create({
  reader: { flexGrow: 0, backgroundColor: colors.night },
  column: { alignSelf: 'center', width: '100%', maxWidth: 2 * size.column },
});
