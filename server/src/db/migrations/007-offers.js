export async function up({ createDealings, index, ID, required }) {
  await createDealings('offers', ['sent'], (table) =>
    table
      .addColumn('proposalId', ID)
      .addColumn('rate', 'bigint')
      .addColumn('totalAmount', 'bigint')
      // As offered, in JSON. The contract gets its own copies, which can then change.
      .addColumn('milestones', 'text', required)
      .addColumn('expiresAt', 'bigint', required)
      .addColumn('reason', 'text')
      .addColumn('contractId', ID),
  );
  await index('offers', ['status', 'expiresAt']).execute();
}
