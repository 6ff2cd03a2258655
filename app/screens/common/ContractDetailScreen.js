import { Contract } from './contract/Contract';

export function ContractDetailScreen({ route }) {
  return <Contract id={route.params.id} />;
}
