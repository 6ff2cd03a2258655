import { Badge } from '../common/Badge';

export const JOB_STATUSES = {
  open: { label: 'Open', tone: 'success' },
  filled: { label: 'Filled', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function JobStatus({ status }) {
  return <Badge {...JOB_STATUSES[status]} />;
}
