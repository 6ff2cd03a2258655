import { formatPrice, REASON_NOTE, REJECT_REASONS } from '@freelancer-client-work/rules';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';

export function RejectionFields({ control, invitation: { job, amount } }) {
  const reasonCode = useWatch({ control, name: 'reasonCode' });
  const price = formatPrice(amount ?? job.budget, job);
  return (
    <>
      <ChoiceField
        optional
        control={control}
        name="reasonCode"
        label="Reason (optional)"
        options={REJECT_REASONS}
      />
      {reasonCode === 'budget' && (
        <AmountField
          control={control}
          name="counterAmount"
          label="I would do it for (optional)"
          hint={`They offer ${price}. Name a price, and they can invite you again at it.`}
          currency={job.currency}
          hourly={job.budgetType === 'hourly'}
        />
      )}
      {reasonCode === 'time' && (
        <DateField
          control={control}
          name="availableFrom"
          label="Free from (optional)"
          hint="Name a day, and they can invite you again for then."
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Note (optional)"
        lines={2}
        counted={REASON_NOTE}
      />
    </>
  );
}
