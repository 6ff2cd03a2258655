import { uniqueSkills } from '@freelancer-client-work/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '../common/IconButton';
import { Pill, PillRow } from '../common/Pill';
import { Field } from './Field';
import { Input } from './Input';

const SEPARATOR = /[,;，、،\n]/;

export function SkillsField({ control, most }) {
  const { field, fieldState } = useController({ control, name: 'skills' });
  const { value, onChange, ref } = field;
  // What is being typed is already the value's last skill, so it counts without a tap on Add.
  const [typed, setTyped] = useState('');
  const added = typed.trim() ? value.slice(0, -1) : value;

  function change(skills, text) {
    setTyped(text);
    const settled = uniqueSkills(skills.map((skill) => skill.trim()).filter(Boolean));
    onChange(text.trim() ? [...settled, text] : settled);
  }

  function type(text) {
    const parts = text.split(SEPARATOR);
    change([...added, ...parts.slice(0, -1)], parts.at(-1).trimStart());
  }

  const add = () => change(value, '');
  const { error } = fieldState;
  return (
    <Field
      label="Skills"
      hint={`Up to ${most}. Separate them with commas.`}
      error={error?.message ?? error?.find(Boolean).message}
    >
      <Input
        ref={ref}
        label="Skills"
        invalid={fieldState.invalid}
        placeholder="Add a skill"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={type}
        onSubmitEditing={add}
        end={
          <IconButton
            icon="add-circle"
            color="action"
            label="Add this skill"
            disabled={!typed.trim()}
            onPress={add}
          />
        }
      />
      {added.length > 0 && (
        <PillRow>
          {added.map((skill) => (
            <Pill
              on
              key={skill}
              title={skill}
              label={`Remove ${skill}`}
              endIcon="close"
              onPress={() =>
                change(
                  added.filter((other) => other !== skill),
                  typed,
                )
              }
            />
          ))}
        </PillRow>
      )}
    </Field>
  );
}
