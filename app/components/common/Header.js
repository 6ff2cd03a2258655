import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { BAR_TEXT_SCALE, colors, size, space } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function HeaderTitle({ children }) {
  return (
    <Text
      role="heading"
      aria-level={1}
      variant="header"
      centred
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
    >
      {children}
    </Text>
  );
}

/**
 * `middle` replaces the centred title, and `end` is the button on the right. A browser
 * keeps a `covered` header in the page, where the Tab key must not stop.
 */
export function Header({ title, middle, end, onBack, offline, covered }) {
  const { top } = useSafeAreaInsets();
  return (
    <View inert={covered} style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && <IconButton boxed icon="chevron-back" label="Back" onPress={onBack} />}
        </View>
        <View style={layout.fill}>{middle ?? <HeaderTitle>{title}</HeaderTitle>}</View>
        <View style={styles.side}>{end}</View>
      </View>
      {offline && (
        <View role="alert" accessible style={styles.offline}>
          <Icon name="cloud-offline-outline" size={size.iconSmall} color="pending" />
          <Text variant="tag" color="pending" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            Offline
          </Text>
          <Text
            variant="caption"
            color="pending"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={layout.shrink}
          >
            Showing what was last saved
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.header,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
  },
  side: { minWidth: size.touch },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.pendingTint,
  },
});
