import { thumbnailRatio } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { useHost } from './FileHost';
import { CancelButton, ProgressBar } from './Progress';
import { Thumbnail } from './Thumbnail';
import { describeTransfer } from './wording';

const WIDEST = 240;
const TALLEST = 280;

/** Known before any byte has come, so that nothing moves when the picture does. */
export const thumbnailWidth = (file) =>
  Math.round(Math.min(WIDEST, TALLEST * thumbnailRatio(file)));

export function ImageAttachment({ file, transfer, ...press }) {
  const { copyOf } = useHost();
  return (
    <View
      style={[styles.frame, { width: thumbnailWidth(file), aspectRatio: thumbnailRatio(file) }]}
    >
      <Tap label={`Open image ${file.fileName}`} style={styles.picture} {...press}>
        <Thumbnail file={file} copyOf={copyOf} />
        <View style={[styles.expand, layout.centred]}>
          <Icon name="expand-outline" size={size.iconSmall} color="onBrand" />
        </View>
      </Tap>
      {transfer && (
        <View style={[styles.transfer, layout.row]}>
          <View style={[layout.fill, layout.tight]}>
            <Text variant="tag" color="onBrand">
              {describeTransfer(transfer)}
            </Text>
            <ProgressBar file={file} transfer={transfer} onBrand />
          </View>
          <CancelButton file={file} transfer={transfer} color="onBrand" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  // Clipped here and not by the frame, which would hide its focus ring.
  picture: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  expand: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.xs + space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  transfer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingLeft: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.shade,
  },
});
