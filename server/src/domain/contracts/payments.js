// A payment is stored first, then put to the processor outside any transaction, then its outcome
// is stored. Whatever is cut short in between stays pending, and is put again under the same key.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MOST_MILESTONES, toAmount } from '@freelancer-client-work/rules';
import { logFailure } from '../../db/logFailure.js';
import { transact } from '../../db/transaction.js';
import { announce } from '../dealings.js';
import { milestoneNotices } from '../notifications/notices.js';
import { changeMilestone, CONTRACTS, lockContract } from './records.js';

// All of a contract's refunds go together, so ending it waits for one timeout at most.
const AT_ONCE = MOST_MILESTONES;

export const findPayment = ({ db }, id) =>
  db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();

/** `kind` is `charge`, `payout` or `refund`. */
export const recordPayment = (tx, kind, contract, { id: milestoneId, amount }, source) =>
  tx.db
    .insertInto('payments')
    .values({
      id: randomUUID(),
      contractId: contract.id,
      milestoneId,
      kind,
      amount,
      currency: tx.db.selectFrom('jobs').select('currency').where('id', '=', contract.jobId),
      source,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirst();

/** Records a payout or refund of each milestone's charge, and tries them once that is committed. */
export async function passOn(tx, kind, contract, milestones) {
  const payments = [];
  for (const milestone of milestones)
    payments.push(await recordPayment(tx, kind, contract, milestone, milestone.paymentRef));
  tx.afterCommit((ctx) => settleAll(ctx, payments));
}

async function takeEffect(tx, contract, { kind, milestoneId: id, amount, ref }) {
  if (kind === 'payout') await changeMilestone(tx, id, { status: 'released' });
  if (kind !== 'charge') return;
  // The contract can end while its charge is in doubt.
  if (contract.status !== 'active')
    return passOn(tx, 'refund', contract, [{ id, amount, paymentRef: ref }]);
  await milestoneNotices.fund(
    tx,
    [contract],
    await changeMilestone(tx, id, { status: 'funded', paymentRef: ref }),
  );
}

/** Gives the processor's outcome, or null if it fails or takes too long. */
async function ask({ processor, log }, { id, kind, amount, currency, source }) {
  try {
    return await Promise.race([
      processor[kind]({ key: id, amount: toAmount(amount), currency, source }),
      sleep(processor.timeout, null, { ref: false }).then(() => {
        throw new Error('No answer in time');
      }),
    ]);
  } catch (error) {
    log.warn(`Payment ${id} will be tried again: ${error.message}`);
    return null;
  }
}

/** Gives the payment as it then stands, which is still `pending` if the processor did not answer. */
export async function settle(ctx, payment) {
  const { id } = payment;
  const outcome = await ask(ctx, payment);
  if (!outcome) return payment;

  return transact(ctx, async (tx) => {
    const contract = await lockContract(tx, payment.contractId);
    const settled = await tx.db
      .updateTable('payments')
      .set(
        outcome.declined
          ? { status: 'declined', reason: outcome.declined }
          : { status: 'done', ref: outcome.ref },
      )
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returningAll()
      .executeTakeFirst();
    if (!settled) return findPayment(tx, id);
    if (settled.status === 'done') await takeEffect(tx, contract, settled);
    announce(tx, CONTRACTS, contract);
    return settled;
  });
}

/** A payment that hangs, or whose outcome cannot be stored, holds up no other. */
function settleAll(ctx, payments) {
  const waiting = payments.values();
  async function takeTurns() {
    for (const payment of waiting) {
      await settle(ctx, payment).catch((error) => logFailure(ctx.log, error));
    }
  }
  return Promise.all(Array.from({ length: AT_ONCE }, takeTurns));
}

export async function sweepPayments(ctx) {
  const pending = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('status', '=', 'pending')
    .execute();
  await settleAll(ctx, pending);
}
