import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { colors, radius, size, space } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const LOGO = require('../../assets/logo.png');

/** The page around the sign-in and sign-up forms. `other` leads from one to the other. */
export function Welcome({ title, subtitle, other, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <Screen contentStyle={styles.page}>
        <View style={styles.head}>
          <View style={styles.halo}>
            <Image
              source={LOGO}
              accessible
              accessibilityLabel="Freelancer Client Work"
              style={styles.logo}
            />
          </View>
          <Text role="heading" aria-level={1} variant="display" centred>
            {title}
          </Text>
          <Text variant="large" color="secondary" centred>
            {subtitle}
          </Text>
        </View>
        {children}
        <View style={styles.other}>
          <Text color="secondary">{other.question}</Text>
          <Button small kind="plain" title={other.title} onPress={other.onPress} />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.xl },
  head: { alignItems: 'center', gap: space.xs, marginBottom: space.sm },
  halo: {
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.hero + space.sm,
    backgroundColor: colors.actionTint,
  },
  logo: { width: 2 * size.tile, height: 2 * size.tile, borderRadius: radius.hero },
  other: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
