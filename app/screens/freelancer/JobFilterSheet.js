import { jobFilters } from '@freelancer-client-work/rules';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const SUGGESTIONS = 8;

function FilterForm({ filters, currency, ownSkills, onApply }) {
  const { control, submit } = useSchemaForm(jobFilters, filters);
  const apply = submit(async (values) => onApply(values));
  return (
    <>
      <AmountField control={control} name="minBudget" label="Minimum budget" currency={currency} />
      <TextField
        control={control}
        name="skill"
        label="Skill"
        placeholder="Branding"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={apply}
      />
      {ownSkills.length > 0 && (
        <ChoiceField
          optional
          control={control}
          name="skill"
          label="From your profile"
          options={Object.fromEntries(
            ownSkills.slice(0, SUGGESTIONS).map((skill) => [skill, skill]),
          )}
        />
      )}
      <Button title="Show jobs" onPress={apply} />
    </>
  );
}

export function JobFilterSheet({ visible, onClose, ...form }) {
  return (
    <Sheet visible={visible} title="Filters" onClose={onClose}>
      <FilterForm {...form} />
    </Sheet>
  );
}
