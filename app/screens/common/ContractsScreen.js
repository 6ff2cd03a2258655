import { QueryList } from '../../components/common/QueryList';
import { DealCard } from '../../components/contracts/DealCard';
import { CONTRACT_BADGES, contractProgress } from '../../components/contracts/status';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useContracts } from '../../hooks/contracts';
import { OffersSection } from './OffersSection';

const HOW_TO_START = {
  client: {
    text: 'Hire someone from the proposals on your job. The contract starts when they accept.',
    title: 'Go to my jobs',
    tab: ROUTES.myJobs,
  },
  freelancer: {
    text: "A contract starts when you accept a client's offer.",
    title: 'Find jobs',
    tab: ROUTES.jobs,
  },
};

export function ContractsScreen({ navigation }) {
  const { role } = useSession();
  const { text, title, tab } = HOW_TO_START[role];
  return (
    <QueryList
      query={useContracts()}
      header={role === 'client' ? <OffersSection above="Your contracts" /> : undefined}
      empty={{
        icon: 'ribbon-outline',
        title: 'No contracts yet',
        text,
        action: { title, onPress: () => navigation.navigate(tab) },
      }}
      renderItem={(contract) => (
        <DealCard
          deal={contract}
          role={role}
          status={CONTRACT_BADGES[contract.status]}
          detail={contractProgress(role, contract)}
          onPress={() => navigation.navigate(ROUTES.contract, { id: contract.id })}
        />
      )}
    />
  );
}
