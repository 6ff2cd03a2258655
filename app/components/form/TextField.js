import { formatCount, plural, textLength } from '@freelancer-client-work/rules';
import { useController } from 'react-hook-form';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Field } from './Field';
import { Input } from './Input';

function Counter({ text, min = 0, max }) {
  const length = textLength(text);
  const missing = min - length;
  return (
    <Text variant="small" color={length > max ? 'dangerDeep' : 'muted'}>
      {missing > 0
        ? plural(missing, 'more character')
        : `${formatCount(length)} / ${formatCount(max)}`}
    </Text>
  );
}

/** A form's text field. `counted` is its `{ min, max }` from `rules`, and `lines` makes it tall. */
export function TextField({ control, name, label, hint, icon, counted, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  const text = value ?? '';
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      tall={Boolean(props.lines)}
      aside={counted && <Counter text={text} {...counted} />}
    >
      <Input
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? (hint || undefined)}
        start={icon && <Icon name={icon} color="muted" />}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
    </Field>
  );
}
