import { MOST_MILESTONES } from '@freelancer-client-work/rules';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SectionTitle } from '../common/SectionTitle';
import { BLANK_MILESTONE, MilestoneFields } from '../contracts/MilestoneFields';

/** An offer's `milestones`, of which there is always at least one. */
export function MilestoneListField({ control, currency }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'milestones' });
  return (
    <>
      {fields.map(({ id }, place) => (
        <Card key={id} role="group" aria-label={`Milestone ${place + 1}`}>
          <SectionTitle title={`Milestone ${place + 1}`}>
            {fields.length > 1 && (
              <IconButton
                icon="trash-outline"
                color="dangerDeep"
                label={`Remove milestone ${place + 1}`}
                onPress={() => remove(place)}
              />
            )}
          </SectionTitle>
          <MilestoneFields control={control} currency={currency} path={`milestones.${place}.`} />
        </Card>
      ))}
      {fields.length < MOST_MILESTONES && (
        <Button
          kind="secondary"
          icon="add"
          title="Add milestone"
          onPress={() => append(BLANK_MILESTONE)}
        />
      )}
    </>
  );
}
