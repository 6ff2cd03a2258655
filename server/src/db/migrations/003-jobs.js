export async function up({ records, index, createTextIndex, ID, required, startsAt, belongsTo }) {
  await records('jobs')
    .addColumn('clientId', ID, belongsTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('skills', 'text', required)
    .addColumn('budgetType', 'text', required)
    .addColumn('budget', 'bigint', required)
    .addColumn('currency', 'text', required)
    .addColumn('singleHire', 'integer', required)
    .addColumn('status', 'text', startsAt('open'))
    .addColumn('deletedAt', 'bigint')
    .execute();
  await index('jobs', ['status', 'n']).execute();
  await index('jobs', ['clientId', 'n']).execute();
  await createTextIndex('jobSearch');
}
