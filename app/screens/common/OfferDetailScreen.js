import { EmptyState } from '../../components/common/EmptyState';

export function OfferDetailScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
