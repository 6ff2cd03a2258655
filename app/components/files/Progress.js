import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { percentOf } from './wording';

/** A `transfer` is `{ verb, progress, onCancel }`. */
export function ProgressBar({ file, transfer, onBrand }) {
  const percent = percentOf(transfer);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${transfer.verb} ${file.fileName}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: onBrand ? colors.muted : colors.border }]}
    >
      <View
        style={{ width: `${percent}%`, backgroundColor: onBrand ? colors.seen : colors.action }}
      />
    </View>
  );
}

export function CancelButton({ file, transfer, color }) {
  return (
    <IconButton
      icon="close-circle"
      label={`Cancel ${transfer.verb.toLowerCase()} ${file.fileName}`}
      color={color}
      onPress={transfer.onCancel}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
