import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Tap } from './Tap';
import { Text } from './Text';

/** A row of a menu. It ends in a chevron unless it `acts` at once. */
export function LinkRow({ icon, title, detail, tone, acts, ...props }) {
  const color = tone === 'danger' ? 'dangerDeep' : 'text';
  return (
    <Tap style={layout.wideRow} {...props}>
      <IconTile icon={icon} tone={props.disabled ? 'neutral' : tone} />
      <View style={layout.fill}>
        <Text variant="heading" color={props.disabled ? 'muted' : color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {!acts && <Icon name="chevron-forward" color="inputEdge" />}
    </Tap>
  );
}
