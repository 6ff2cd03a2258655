import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';
import { PersonRow } from '../common/PersonRow';
import { otherParty } from './terms';

/** The other side of an offer or a contract, and the way to its job. `children` are more rows. */
export function PartyCard({ deal, role, onOpenJob, children }) {
  return (
    <Card title={role === 'client' ? 'Freelancer' : 'Client'}>
      <PersonRow name={otherParty(role, deal).displayName} />
      {!deal.job.deleted && (
        <LinkRow icon="briefcase-outline" title="View job" onPress={onOpenJob} />
      )}
      {children}
    </Card>
  );
}
