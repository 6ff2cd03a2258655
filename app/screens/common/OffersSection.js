import { offerState } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ShowMore } from '../../components/common/ShowMore';
import { DealCard } from '../../components/contracts/DealCard';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useWaitingOffers } from '../../hooks/offers';
import { timeLeft } from '../../utils/dates';
import { useNow } from '../../utils/useNow';

const WORDS = {
  client: { title: 'Offers sent', status: { label: 'Waiting', tone: 'pending' } },
  freelancer: { title: 'Offers', status: { label: 'New offer', tone: 'pending' } },
};

/** The offers that wait for an answer, for the head of a list. `above` names what follows them. */
export function OffersSection({ above }) {
  const { role } = useSession();
  const navigation = useNavigation();
  const query = useWaitingOffers();
  const now = useNow();
  const offers = query.data?.items.filter((offer) => offerState(offer, now) === 'sent');
  if (!offers?.length) return null;

  return (
    <>
      <SectionTitle title={WORDS[role].title} />
      {offers.map((offer) => (
        <DealCard
          key={offer.id}
          deal={offer}
          role={role}
          status={WORDS[role].status}
          detail={`${timeLeft(offer.expiresAt, now)} left to answer`}
          onPress={() => navigation.navigate(ROUTES.offer, { id: offer.id })}
        />
      ))}
      <ShowMore query={query} />
      <SectionTitle title={above} />
    </>
  );
}
