import { canAddMilestone, canMoveMilestone, MOST_MILESTONES } from '@freelancer-client-work/rules';
import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Text } from '../../../components/common/Text';
import { useSession } from '../../../context/session';
import { useOnline } from '../../../hooks/useOnline';
import { MilestoneCard } from './MilestoneCard';
import { MILESTONE_SHEETS } from './milestoneSheets';

export function Milestones({ contract }) {
  const { role } = useSession();
  const online = useOnline();
  // The last sheet stays mounted when it closes, so that opening it again finds what was typed.
  const [{ move, milestone, visible }, setSheet] = useState({});
  const open = (next, subject) => setSheet({ move: next, milestone: subject, visible: true });
  const MoveSheet = MILESTONE_SHEETS[move];
  const { milestones } = contract;
  const current = milestones.find(({ id }) => id === milestone?.id);
  // The other side can take the move away while its sheet is open.
  const possible = milestone
    ? Boolean(current) && canMoveMilestone(move, role, current, contract)
    : canAddMilestone(role, contract);

  return (
    <>
      <SectionTitle title="Milestones" />
      {milestones.length === 0 && <Text color="secondary">This contract has no milestones.</Text>}
      {milestones.map((each) => (
        <MilestoneCard
          key={each.id}
          milestone={each}
          contract={contract}
          onOpen={(next) => open(next, each)}
        />
      ))}
      {canAddMilestone(role, contract) && milestones.length < MOST_MILESTONES && (
        <Button
          kind="secondary"
          icon="add"
          title="Add milestone"
          disabled={!online}
          onPress={() => open('add')}
        />
      )}
      {MoveSheet && (
        <MoveSheet
          key={JSON.stringify(milestone)}
          contract={contract}
          milestone={current ?? milestone}
          visible={visible && possible}
          onClose={() => setSheet((sheet) => ({ ...sheet, visible: false }))}
        />
      )}
    </>
  );
}
