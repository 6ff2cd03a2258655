export async function up({ createDealings, index, ID, required, startsAt }) {
  await createDealings('invitations', ['pending', 'accepted'], (table) =>
    table
      .addColumn('message', 'text', required)
      .addColumn('amount', 'bigint')
      .addColumn('expiresAt', 'bigint', required)
      .addColumn('reminded', 'integer', startsAt(0))
      .addColumn('seenAt', 'bigint')
      .addColumn('proposalId', ID)
      .addColumn('reasonCode', 'text')
      .addColumn('reason', 'text')
      .addColumn('counterAmount', 'bigint')
      .addColumn('availableFrom', 'text')
      .addColumn('closedBecause', 'text'),
  );
  await index('invitations', ['status', 'expiresAt']).execute();
}
