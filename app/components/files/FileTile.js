import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, size } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Thumbnail } from './Thumbnail';
import { lookOf } from './wording';

/** An icon tinted by the file's type. With `copyOf`, an image shows itself instead. */
export function FileTile({ file, copyOf }) {
  const { icon, color, tint } = lookOf(file);
  return (
    <View style={[styles.tile, layout.centred, { backgroundColor: tint }]}>
      {file.width && copyOf ? (
        <Thumbnail file={file} copyOf={copyOf} />
      ) : (
        <Icon name={icon} size={size.iconLarge} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: size.touch, height: size.touch, borderRadius: radius.small, overflow: 'hidden' },
});
