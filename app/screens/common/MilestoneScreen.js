import { QueryScreen } from '../../components/common/QueryScreen';
import { useMilestone } from '../../hooks/contracts';
import { Contract } from './contract/Contract';

/** Where a milestone's notification leads: its contract. */
export function MilestoneScreen({ route }) {
  const query = useMilestone(route.params.id);
  // Once known, the contract stays in view even if the milestone is deleted from it.
  if (query.data) return <Contract id={query.data.contractId} />;
  return <QueryScreen query={query} />;
}
