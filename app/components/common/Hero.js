import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { brandGradient, colors, radius, size, space } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const CORNER_TO_CORNER = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function Fact({ icon, label, value }) {
  return (
    <View accessible style={styles.fact}>
      {icon && <Icon name={icon} size={size.iconSmall} color="gold" />}
      <Text variant="caption" color="onBrandMuted" centred>
        {label}
      </Text>
      <Text variant="label" color="onBrand" centred style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/**
 * The navy head of a screen. `badges` go above the title; `facts` are `{ icon, label, value }`.
 * Above a list it is `brief`, so that a long title leaves the first row in view.
 */
export function Hero({ badges, title, subtitle, facts, brief, children }) {
  return (
    <LinearGradient colors={brandGradient} {...CORNER_TO_CORNER} style={styles.hero}>
      <View style={styles.circle} />
      {badges && <View style={layout.wrap}>{badges}</View>}
      <View style={layout.tight}>
        <Text
          role="heading"
          aria-level={2}
          variant="hero"
          color="onBrand"
          numberOfLines={brief ? 2 : 0}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="onBrandMuted">{subtitle}</Text>}
      </View>
      {facts && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.lg + space.xs,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -50,
    right: -40,
    width: 170,
    height: 170,
    borderRadius: radius.round,
    backgroundColor: colors.faintGlass,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    overflow: 'hidden',
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.glass,
  },
  // A long amount widens its column or takes a new row, rather than breaking between digits.
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    // The first divider of each row falls outside the strip.
    marginLeft: -1,
    borderLeftWidth: 1,
    borderLeftColor: colors.glass,
  },
  value: { maxWidth: '100%' },
});
