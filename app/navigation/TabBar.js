import { Platform, StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/common/CountBadge';
import { Icon } from '../components/common/Icon';
import { Tap } from '../components/common/Tap';
import { Text } from '../components/common/Text';
import { layout } from '../styles/layout';
import { colors, size, space } from '../styles/tokens';

// VoiceOver knows tabs only by the trait of the view that holds them.
const BAR_ROLE = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

function Tab({ navigation, route, title, icon, count, selected }) {
  const color = selected ? 'brand' : 'muted';

  function open() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <Tap
      role="tab"
      aria-selected={selected}
      label={count ? `${title}, ${count} waiting` : title}
      // The title has no room to grow. With large text, iOS magnifies it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      style={[layout.centred, styles.tab]}
      onPress={open}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={size.iconLarge} color={color} />
      <Text variant="tab" color={color} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

/** `counts` holds each tab's badge, by route name. */
export function TabBar({ state, descriptors, navigation, insets, counts }) {
  return (
    <View {...BAR_ROLE} collapsable={false} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, place) => (
        <Tab
          key={route.key}
          navigation={navigation}
          route={route}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          count={counts[route.name]}
          selected={place === state.index}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: size.tabBar, gap: space.xxs },
  count: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
});
