import { sql } from 'kysely';

export async function up({ createDealings, records, index, ID, required, startsAt, belongsTo }) {
  await createDealings('contracts', ['active'], (table) =>
    table
      .addColumn('offerId', ID, belongsTo('offers'))
      .addColumn('rate', 'bigint')
      .addColumn('endedAt', 'bigint'),
  );
  await index('contracts', ['offerId']).unique().execute();

  await records('milestones')
    .addColumn('contractId', ID, belongsTo('contracts'))
    .addColumn('title', 'text', required)
    .addColumn('amount', 'bigint', required)
    .addColumn('dueDate', 'text')
    .addColumn('status', 'text', startsAt('pending'))
    .addColumn('paymentRef', 'text')
    .addColumn('note', 'text')
    .addColumn('returnedAt', 'bigint')
    .execute();
  await index('milestones', ['contractId', 'n']).execute();

  // The ledger. A payment's id is its idempotency key, and its row outlives a deleted milestone.
  await records('payments')
    .addColumn('contractId', ID, belongsTo('contracts'))
    .addColumn('milestoneId', ID, required)
    .addColumn('kind', 'text', required)
    .addColumn('amount', 'bigint', required)
    .addColumn('currency', 'text', required)
    // A card's token for a charge; the charge's reference for a payout or a refund.
    .addColumn('source', 'text', required)
    .addColumn('status', 'text', startsAt('pending'))
    .addColumn('ref', 'text')
    .addColumn('reason', 'text')
    .execute();
  await index('payments', ['milestoneId', 'kind'])
    .unique()
    .where(sql.ref('status'), '!=', 'declined')
    .execute();
  await index('payments', ['status', 'milestoneId']).execute();
}
