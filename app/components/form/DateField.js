import { useState } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '../common/IconButton';
import { DatePicker } from './DatePicker';
import { Field, InputBox } from './Field';

/** An optional day from today on. Its value is `YYYY-MM-DD`, or null. */
export function DateField({ control, name, label, hint }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox focused={focused} invalid={fieldState.invalid}>
        <DatePicker label={label} value={value} onChange={onChange} onFocusChange={setFocused} />
        {Boolean(value) && (
          <IconButton
            icon="close-circle"
            color="muted"
            label="Clear the date"
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
    </Field>
  );
}
