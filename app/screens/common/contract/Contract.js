import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/common/Banner';
import { BottomBar } from '../../../components/common/BottomBar';
import { QueryScreen } from '../../../components/common/QueryScreen';
import { Screen } from '../../../components/common/Screen';
import { ContractHero } from '../../../components/contracts/ContractHero';
import { PartyCard } from '../../../components/contracts/PartyCard';
import { HOURLY_NOTE, otherParty } from '../../../components/contracts/terms';
import { ROUTES } from '../../../constants/routes';
import { useSession } from '../../../context/session';
import { useContract } from '../../../hooks/contracts';
import { useOnline } from '../../../hooks/useOnline';
import { MessageButton } from '../MessageButton';
import { EndContractRow } from './EndContractRow';
import { Milestones } from './Milestones';

export function Contract({ id }) {
  const { role } = useSession();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <QueryScreen query={useContract(id)}>
      {(contract) => {
        const active = contract.status === 'active';
        const footer = !contract.partyDeleted && (
          <BottomBar note={!online && active && 'You need a connection to make changes.'}>
            <MessageButton userId={otherParty(role, contract).id} jobId={contract.jobId} />
          </BottomBar>
        );
        return (
          <Screen footer={footer}>
            <ContractHero contract={contract} />
            {contract.rate ? (
              <Banner icon="time-outline" title="Hourly contract" text={HOURLY_NOTE} />
            ) : (
              <Milestones contract={contract} />
            )}
            <PartyCard
              deal={contract}
              role={role}
              onOpenJob={() => navigation.navigate(ROUTES.job, { id: contract.jobId })}
            >
              {active && <EndContractRow contract={contract} />}
            </PartyCard>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
