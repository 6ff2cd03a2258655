// The events that end many invitations, proposals and offers at once.
import { LIVE_INVITATION, OPEN_PROPOSAL } from '@freelancer-client-work/rules';
import { announceChange } from './changes.js';
import { conflict } from './errors.js';
import { closeInvitations } from './invitations/ending.js';
import { jobIndex } from './jobs/search.js';
import { endOffers } from './offers/ending.js';
import { endProposals } from './proposals/moves.js';

/** `side` is the role whose doing it is. The caller holds the jobs' locks. */
export async function endDealings(tx, scope, side, cause) {
  await endOffers(tx, scope, side, cause);
  await endProposals(tx, scope, side, cause);
  await closeInvitations(tx, scope, side, cause);
}

/** `status` is `closed` or `filled`. The caller holds the job's lock. */
export async function endJob(tx, job, status) {
  await tx.db.updateTable('jobs').set({ status }).where('id', '=', job.id).execute();
  await jobIndex.remove(tx, [job.n]);
  await endDealings(tx, { jobId: job.id }, 'client', status);
  announceChange(tx, [job.clientId], 'job', job.id);
}

/**
 * Locks each job with something live in `scope`, so that none of it can turn into a contract, and
 * refuses if a contract is active. `scope` is a pair of people or one person, whom the caller has
 * locked. `what` completes "before you …" in the refusal.
 */
export async function lockUnlessHired({ db }, scope, what) {
  const jobsWith = (table, statuses) =>
    db
      .selectFrom(table)
      .select('jobId')
      .where((eb) => eb.and(scope))
      .where('status', 'in', statuses);
  const live = jobsWith('invitations', LIVE_INVITATION)
    .union(jobsWith('proposals', OPEN_PROPOSAL))
    .union(jobsWith('offers', ['sent']));
  await db
    .selectFrom('jobs')
    .select('id')
    .where('id', 'in', live)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const jobs = await db
    .selectFrom('jobs')
    .select('title')
    .where('id', 'in', jobsWith('contracts', ['active']))
    .execute();
  if (jobs.length > 0) {
    const contracts = jobs.length === 1 ? 'contract' : 'contracts';
    const titles = jobs.map(({ title }) => `“${title}”`).join(', ');
    throw conflict(`End the active ${contracts} for ${titles} before you ${what}.`);
  }
}

export async function endDealsOfPair(tx, pair, user) {
  await lockUnlessHired(tx, pair, 'block this person');
  await endDealings(tx, pair, user.role, 'blocked');
}
