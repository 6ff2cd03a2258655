import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { BAR_TEXT_SCALE, colors, space } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function RetryAllBar({ count, onPress }) {
  return (
    <View style={[layout.row, styles.bar]}>
      <Icon name="alert-circle" color="dangerDeep" />
      <Text
        variant="label"
        color="dangerDeep"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={layout.fill}
      >
        {count} messages failed
      </Text>
      <Button small kind="reject" icon="refresh" title="Retry all" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.xs, backgroundColor: colors.dangerTint },
});
