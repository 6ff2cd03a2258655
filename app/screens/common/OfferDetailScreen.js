import { offerState } from '@freelancer-client-work/rules';
import { Banner } from '../../components/common/Banner';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { PartyCard } from '../../components/contracts/PartyCard';
import { OfferTerms } from '../../components/offers/OfferTerms';
import { offerBanner } from '../../components/offers/status';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useOffer } from '../../hooks/offers';
import { useNow } from '../../utils/useNow';
import { OfferBar } from './OfferBar';

export function OfferDetailScreen({ navigation, route }) {
  const { role } = useSession();
  const now = useNow();
  return (
    <QueryScreen query={useOffer(route.params.id)}>
      {(offer) => {
        const state = offerState(offer, now);
        return (
          <Screen footer={!offer.partyDeleted && <OfferBar offer={offer} state={state} />}>
            <Banner {...offerBanner(state, role, offer)} />
            <OfferTerms offer={offer} waiting={state === 'sent'} now={now} />
            <PartyCard
              deal={offer}
              role={role}
              onOpenJob={() => navigation.navigate(ROUTES.job, { id: offer.jobId })}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
