import { BUDGET_TYPES, JOB_LIMITS } from '@freelancer-client-work/rules';
import { useWatch } from 'react-hook-form';
import { Card } from '../common/Card';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { SkillsField } from '../form/SkillsField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';

export function JobFields({ control, thenFocus, currency, budgetTypeLocked }) {
  const hourly = useWatch({ control, name: 'budgetType' }) === 'hourly';
  return (
    <>
      <Card title="The work" icon="document-text-outline">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Logo for a coffee roaster"
          {...thenFocus('description')}
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="What you need, by when, and what a good result looks like."
          lines={5}
          counted={JOB_LIMITS.description}
        />
        <SkillsField control={control} most={JOB_LIMITS.skills.max} />
      </Card>
      <Card title="The pay" icon="cash-outline">
        <ChoiceField
          control={control}
          name="budgetType"
          label="Budget type"
          options={BUDGET_TYPES}
          disabled={budgetTypeLocked}
          hint={budgetTypeLocked && "It can't change now that someone has named a price."}
        />
        <AmountField
          control={control}
          name="budget"
          label="Budget"
          currency={currency}
          hourly={hourly}
        />
        <SwitchField
          control={control}
          name="singleHire"
          title="Single hire"
          detail="The job is filled as soon as someone accepts your offer."
        />
      </Card>
    </>
  );
}
