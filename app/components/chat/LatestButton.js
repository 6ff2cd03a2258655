import { plural } from '@freelancer-client-work/rules';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, shadows, space } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

/** The way back from history, which counts what has not been read down there. */
export function LatestButton({ count, onPress }) {
  const news = count > 0 && plural(count, 'new message');
  return (
    <Tap
      label={news || 'Go to the latest message'}
      style={[layout.row, layout.centred, styles.pill, news && styles.news]}
      onPress={onPress}
    >
      {news && (
        <Text variant="label" color="onBrand">
          {news}
        </Text>
      )}
      <Icon name="arrow-down" color={news ? 'onBrand' : 'brand'} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  news: { paddingHorizontal: space.lg, backgroundColor: colors.action },
});
