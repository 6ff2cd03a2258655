import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, size, tones } from '../../styles/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'info' }) {
  return (
    <View style={[styles.tile, layout.centred, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: size.tile, height: size.tile, borderRadius: radius.small },
});
