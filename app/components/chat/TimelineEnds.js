// What stands above the first row and below the last. Their heights are fixed, so nothing jumps.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, size, space } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DELIVERY } from './Ticks';

export function MoreMessages({ which, failed, onLoad }) {
  return (
    <View style={[layout.centred, styles.more]}>
      {failed ? (
        <Button
          small
          kind="plain"
          icon="refresh"
          title={`Load ${which} messages`}
          onPress={onLoad}
        />
      ) : (
        <ActivityIndicator aria-label={`Loading ${which} messages`} color={colors.brand} />
      )}
    </View>
  );
}

export function NoMoreMessages() {
  return <View style={styles.more} />;
}

/** Says in a word what the ticks of your newest message mean. */
export function LastWord({ state }) {
  return (
    <View style={styles.last}>
      {state && state !== 'failed' && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {DELIVERY[state].word}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  more: { height: size.touch },
  last: { height: space.xl, alignItems: 'flex-end', paddingHorizontal: space.lg },
});
