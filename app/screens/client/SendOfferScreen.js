import {
  barToOffering,
  formatPrice,
  OFFER_TERMS,
  tallyMilestones,
} from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Hero } from '../../components/common/Hero';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { BLANK_MILESTONE } from '../../components/contracts/MilestoneFields';
import { HOURLY_NOTE } from '../../components/contracts/terms';
import { AmountField } from '../../components/form/AmountField';
import { MilestoneListField } from '../../components/offers/MilestoneListField';
import { RunningTotal } from '../../components/offers/RunningTotal';
import { ROUTES } from '../../constants/routes';
import { useFreelancer } from '../../hooks/freelancers';
import { useJob } from '../../hooks/jobs';
import { useSendOffer, useWaitingOffer } from '../../hooks/offers';
import { LinkButton } from '../common/LinkButton';
import { SubmitBar } from '../common/SubmitBar';
import { useEditor } from '../common/useEditor';

const startingTerms = (hourly, amount) =>
  hourly ? { rate: amount } : { totalAmount: amount, milestones: [{ ...BLANK_MILESTONE, amount }] };

function FixedPriceBar({ control, currency, ...button }) {
  const tally = tallyMilestones(useWatch({ control }));
  return (
    <SubmitBar {...button} disabled={button.disabled || tally.wrong}>
      <RunningTotal tally={tally} currency={currency} />
    </SubmitBar>
  );
}

function OfferForm({ job, freelancerId, bid }) {
  const navigation = useNavigation();
  const name = useFreelancer(freelancerId).data?.displayName;
  const { send } = useSendOffer();
  const { budgetType, currency } = job;
  const hourly = budgetType === 'hourly';
  const { control, save, isSubmitting, dialog } = useEditor({
    schema: OFFER_TERMS[budgetType],
    values: startingTerms(hourly, bid ?? job.budget),
    draftKey: `offer:${job.id}:${freelancerId}`,
    onSave: (terms) => send({ ...terms, jobId: job.id, freelancerId }),
    leave: ({ id }) => navigation.replace(ROUTES.offer, { id }),
  });

  const waiting = useWaitingOffer(job.id, freelancerId);
  // The news of this very offer can arrive before the reply to it.
  const bar = !isSubmitting && barToOffering({ job, offered: Boolean(waiting) });

  const button = { title: 'Send offer', busy: isSubmitting, disabled: Boolean(bar), onPress: save };
  const footer = hourly ? (
    <SubmitBar {...button} />
  ) : (
    <FixedPriceBar {...button} control={control} currency={currency} />
  );

  return (
    <Screen footer={footer}>
      {bar && (
        <Banner tone="pending" icon="lock-closed" title={bar}>
          {waiting && (
            <LinkButton small title="View offer" to={ROUTES.offer} params={{ id: waiting.id }} />
          )}
        </Banner>
      )}
      <Hero
        title={name ? `Hire ${name}` : 'Hire'}
        subtitle={`${job.title} · Budget ${formatPrice(job.budget, job)}`}
      />
      <Card>
        <AmountField
          control={control}
          currency={currency}
          {...(hourly
            ? { hourly, name: 'rate', label: 'Rate', hint: HOURLY_NOTE }
            : {
                name: 'totalAmount',
                label: 'Total',
                hint: 'Split it into milestones. You pay for each when you fund it.',
              })}
        />
      </Card>
      {!hourly && <MilestoneListField control={control} currency={currency} />}
      {dialog}
    </Screen>
  );
}

/** `bid`, from the freelancer's proposal, is where the amount starts. */
export function SendOfferScreen({ route }) {
  const { jobId, freelancerId, bid } = route.params;
  return (
    <QueryScreen query={useJob(jobId)}>
      {(job) => <OfferForm key={job.budgetType} job={job} freelancerId={freelancerId} bid={bid} />}
    </QueryScreen>
  );
}
