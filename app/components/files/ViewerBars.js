import { formatSize } from '@freelancer-client-work/rules';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { BAR_TEXT_SCALE, colors, radius, space } from '../../styles/tokens';
import { useNews } from '../../utils/useNews';
import { useStore } from '../../utils/useStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ProgressBar } from './Progress';
import { describeTransfer, HAND_OFFS } from './wording';

export function ViewerHeader({ file, place, handOffs, onHandOff, onClose }) {
  const paddingTop = useSafeAreaInsets().top + space.xs;
  return (
    <View style={[layout.row, styles.header, { paddingTop }]}>
      <StatusBar style="light" />
      <IconButton icon="close" label="Close image" color="onBrand" onPress={onClose} />
      <View style={layout.fill}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {file.fileName}
        </Text>
        <Text
          variant="caption"
          color="onBrandMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {[place, `${file.width} × ${file.height}`, formatSize(file.sizeBytes)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {handOffs.map((way) => (
        <IconButton
          key={way}
          icon={HAND_OFFS[way].icon}
          label={HAND_OFFS[way].title}
          color="onBrand"
          onPress={() => onHandOff(way)}
        />
      ))}
    </View>
  );
}

/** Says how the download stands. For a tall image, `fit` switches between its two views. */
export function ViewerFooter({ file, copy, fit }) {
  const { progress, error } = useStore(copy);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const transfer = progress !== null && { verb: 'Downloading', progress };
  useNews(error?.message);
  if (!transfer && !error && !fit) return null;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {(transfer || error) && (
        <View style={styles.status}>
          <Text role={error ? 'alert' : undefined} variant="label" color="onBrand" centred>
            {error ? error.message : describeTransfer(transfer)}
          </Text>
          {transfer && <ProgressBar file={file} transfer={transfer} onBrand />}
          {error && <Button small kind="secondary" title="Try again" onPress={copy.retry} />}
        </View>
      )}
      {fit && (
        <Button
          small
          icon={fit.fitted ? 'expand-outline' : 'contract-outline'}
          title={fit.fitted ? 'Read at full width' : 'Fit to screen'}
          onPress={fit.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xs, backgroundColor: colors.night },
  footer: { alignItems: 'center', pointerEvents: 'box-none' },
  status: {
    gap: space.sm,
    width: 260,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.brandDeep,
  },
});
