import { OFFER_MOVES, offerState } from '@freelancer-client-work/rules';
import { listDealings } from '../dealings.js';
import { isoTime, wireAmount } from '../wire.js';

const present = ({ clock }, rows) =>
  rows.map((row) => ({
    ...row,
    status: offerState(row, clock.now()),
    rate: wireAmount(row.rate),
    totalAmount: wireAmount(row.totalAmount),
    milestones: JSON.parse(row.milestones).map((milestone) => ({
      ...milestone,
      offerId: row.id,
      status: 'pending',
    })),
    expiresAt: isoTime(row.expiresAt),
    createdAt: isoTime(row.createdAt),
  }));

export const OFFERS = {
  noun: 'offer',
  table: 'offers',
  moves: OFFER_MOVES,
  stateOf: offerState,
  present,
  outcomes: {
    accepted: 'This offer has been accepted.',
    declined: 'This offer has been declined.',
    withdrawn: 'This offer has been withdrawn.',
    expired: 'This offer has expired.',
  },
};

function withStatus(eb, status, now) {
  const sent = (comparison) => eb('status', '=', 'sent').and('expiresAt', comparison, now);
  if (status === 'sent') return sent('>');
  return status === 'expired'
    ? eb('status', '=', status).or(sent('<='))
    : eb('status', '=', status);
}

export const listOffers = (ctx, user, { status, ...rest }) =>
  listDealings(ctx, OFFERS, user, rest, (query) =>
    query.$if(status, (all) => all.where((eb) => withStatus(eb, status, ctx.clock.now()))),
  );
