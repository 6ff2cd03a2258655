export async function up({
  records,
  table,
  index,
  createTextIndex,
  ID,
  required,
  startsAt,
  belongsTo,
}) {
  await records('jobs')
    .addColumn('clientId', ID, belongsTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('skills', 'text', required)
    .addColumn('budgetType', 'text', required)
    .addColumn('budget', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('singleHire', 'integer', required)
    .addColumn('status', 'text', startsAt('open'))
    .addColumn('deletedAt', 'bigint')
    // Last, so that SQLite need not read past a long one to filter on the others.
    .addColumn('description', 'text', required)
    .execute();
  await index('jobs', ['status', 'n', 'budgetType']).execute();
  await index('jobs', ['clientId', 'n']).execute();
  await createTextIndex('jobSearch', { prefixes: 12 });

  // New jobs whose alerts are still going out, and the last freelancer who has had one.
  await table('jobAlerts')
    .addColumn('jobId', ID, (column) => column.primaryKey())
    .addColumn('lastUserN', 'bigint', startsAt(0))
    .execute();
}
