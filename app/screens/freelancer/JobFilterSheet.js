import { jobFilters } from '@freelancer-client-work/rules';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';

function FilterForm({ filters, currency, onApply }) {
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
