import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { Field } from '../form/Field';

const LABEL = 'I am a';
const CHOICES = [
  { role: 'freelancer', icon: 'color-palette-outline', title: 'Freelancer', text: 'I find work' },
  { role: 'client', icon: 'briefcase-outline', title: 'Client', text: 'I hire people' },
];

export function RoleField({ control }) {
  const { field, fieldState } = useController({ control, name: 'role' });
  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={LABEL} style={styles.choices}>
        {CHOICES.map(({ role, icon, title, text }) => {
          const on = field.value === role;
          return (
            <Tap
              key={role}
              role="radio"
              aria-checked={on}
              style={[styles.choice, on && styles.on]}
              onPress={() => field.onChange(role)}
            >
              <Icon name={icon} size={size.iconLarge} color={on ? 'gold' : 'brand'} />
              <Text variant="heading" color={on ? 'onBrand' : 'text'}>
                {title}
              </Text>
              <Text variant="small" color={on ? 'onBrandMuted' : 'muted'} centred>
                {text}
              </Text>
            </Tap>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  choice: {
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.inputEdge,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.brand, backgroundColor: colors.brand },
});
