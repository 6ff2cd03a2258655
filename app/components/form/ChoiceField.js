import { useController } from 'react-hook-form';
import { Pill, PillRow } from '../common/Pill';
import { Field } from './Field';

/** One of `options`, which maps values to titles. If `optional`, a second tap takes it back. */
export function ChoiceField({ control, name, label, hint, options, optional, disabled }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PillRow role="radiogroup" aria-label={label}>
        {Object.entries(options).map(([value, title]) => (
          <Pill
            key={value}
            role="radio"
            title={title}
            on={field.value === value}
            disabled={disabled}
            onPress={() => field.onChange(optional && field.value === value ? null : value)}
          />
        ))}
      </PillRow>
    </Field>
  );
}
