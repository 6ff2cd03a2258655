export async function up({ records, index, ID, required, startsAt, belongsTo }) {
  await records('notifications')
    .addColumn('userId', ID, belongsTo('users'))
    // The person whom the words name, so that the row can go when their account does.
    .addColumn('actorId', ID, belongsTo('users'))
    .addColumn('type', 'text', required)
    .addColumn('refId', ID, required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('read', 'integer', startsAt(0))
    .execute();
  await index('notifications', ['userId', 'createdAt', 'n']).execute();
  await index('notifications', ['userId', 'read']).execute();
  await index('notifications', ['actorId']).execute();
}
