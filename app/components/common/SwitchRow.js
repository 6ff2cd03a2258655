import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { Toggle } from './Toggle';

export function SwitchRow({ title, detail, on, disabled, onChange }) {
  return (
    <Tap
      role="switch"
      aria-checked={on}
      disabled={disabled}
      style={layout.wideRow}
      onPress={() => onChange(!on)}
    >
      <View style={layout.fill}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <Toggle on={on} disabled={disabled} />
    </Tap>
  );
}
