import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, size } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { useShownCopy } from './useShownCopy';

/** Fills its parent with a small picture of an image. The control around it carries the name. */
export function Thumbnail({ file, copyOf }) {
  const { uri, error } = useShownCopy(copyOf(file, { thumbnail: true }));
  // Once a file is sent, the picture of its local copy stays until the server's has come.
  const [shown, setShown] = useState({ id: file.id, uri });
  if (shown.id !== file.id || (uri && uri !== shown.uri)) setShown({ id: file.id, uri });

  return (
    <View style={[StyleSheet.absoluteFill, layout.centred, styles.ground]}>
      {shown.uri ? (
        <Image
          source={{ uri: shown.uri }}
          recyclingKey={file.id}
          accessibilityLabel=""
          // Its disk cache would outlast signing out.
          cachePolicy="memory"
          contentPosition="top center"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={error ? 'cloud-offline-outline' : 'image-outline'}
          size={size.iconLarge}
          color="inputEdge"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.sunken } });
