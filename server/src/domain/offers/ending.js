import { OFFER_MOVES } from '@freelancer-client-work/rules';
import { changeDealings, eachDue } from '../dealings.js';
import { offerNotices } from '../notifications/notices.js';
import { OFFERS } from './records.js';

const sent = (query) => query.where('status', '=', 'sent');
const expiredBy = (time) => (query) => sent(query).where('expiresAt', '<=', time);

export async function expireOffers(tx, scope) {
  await offerNotices.expired(
    tx,
    await changeDealings(tx, OFFERS, scope, { status: 'expired' }, expiredBy(tx.now)),
  );
}

/** Ends the live offers in `scope` as `side` would: a client withdraws, a freelancer declines. */
export async function endOffers(tx, scope, side, cause) {
  await expireOffers(tx, scope);
  const move = side === 'client' ? 'withdraw' : 'decline';
  const rows = await changeDealings(tx, OFFERS, scope, { status: OFFER_MOVES[move].to }, sent);
  await offerNotices[move](tx, rows, cause);
}

export const sweepOffers = (ctx) => eachDue(ctx, OFFERS, expiredBy(ctx.clock.now()), expireOffers);
