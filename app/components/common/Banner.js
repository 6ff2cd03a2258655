import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, size, space, tones } from '../../styles/tokens';
import { useNews } from '../../utils/useNews';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says where something stands, and what comes next. */
export function Banner({ tone = 'info', icon, title, text, children }) {
  const { color, tint } = tones[tone];
  useNews(title);
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <View style={layout.wideRow}>
        <Icon name={icon} size={size.iconLarge} color={color} />
        <View style={layout.fill}>
          <Text variant="heading" style={{ color }}>
            {title}
          </Text>
          {Boolean(text) && (
            <Text variant="small" color="secondary">
              {text}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.md, padding: space.lg, borderRadius: radius.card },
});
