import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { FileTile } from './FileTile';
import { CancelButton, ProgressBar } from './Progress';
import { describeFile, describeTransfer } from './wording';

/** A file's icon, name, type and size. It ends in its `action`, or in Cancel during a `transfer`. */
export function FileCard({ file, copyOf, action, transfer, onBrand, style, ...press }) {
  const Body = press.onPress ? Tap : View;
  const quiet = onBrand ? 'onBrandMuted' : 'secondary';
  const detail = transfer ? describeTransfer(transfer) : describeFile(file);
  const name = press.onPress && { label: `Open ${file.fileName}, ${detail}` };

  return (
    <View style={[styles.card, onBrand && styles.onBrand, style]}>
      <Body style={[layout.row, styles.body]} {...name} {...press}>
        <FileTile file={file} copyOf={copyOf} />
        <View style={layout.shrink}>
          <Text
            variant="label"
            color={onBrand ? 'onBrand' : 'text'}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {file.fileName}
          </Text>
          <Text variant="caption" color={quiet} numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Body>
      {transfer ? (
        <>
          <CancelButton file={file} transfer={transfer} color={quiet} />
          <View style={styles.progress}>
            <ProgressBar file={file} transfer={transfer} onBrand={onBrand} />
          </View>
        </>
      ) : (
        <IconButton color={quiet} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: 210,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  onBrand: { backgroundColor: colors.glass },
  body: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm, paddingLeft: space.sm },
  progress: { position: 'absolute', left: space.md, right: space.md, bottom: space.xxs },
});
