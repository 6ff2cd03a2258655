import { EmptyState } from '../../components/common/EmptyState';

export function SendOfferScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
