import { AmountField } from '../form/AmountField';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';

export const BLANK_MILESTONE = { title: '', amount: '', dueDate: null };

/** `path` is where the milestone is in its form, such as "milestones.0.". */
export function MilestoneFields({ control, currency, path = '' }) {
  return (
    <>
      <TextField
        control={control}
        name={`${path}title`}
        label="Title"
        placeholder="What will be delivered"
      />
      <AmountField control={control} name={`${path}amount`} label="Amount" currency={currency} />
      <DateField control={control} name={`${path}dueDate`} label="Due date (optional)" />
    </>
  );
}
