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
  // A deleted account keeps its row, emptied, because conversations and contracts point to it.
  await records('users')
    .addColumn('role', 'text', required)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('title', 'text', startsAt(''))
    .addColumn('bio', 'text', startsAt(''))
    .addColumn('skills', 'text', startsAt('[]'))
    .addColumn('hourlyRate', 'bigint')
    .addColumn('completedContracts', 'integer', startsAt(0))
    .addColumn('notify', 'text', startsAt('{}'))
    .addColumn('pushToken', 'text')
    .addColumn('deletedAt', 'bigint')
    .execute();

  await createTextIndex('freelancerSearch');
  // A row for each skill of each freelancer. `alerts` is whether they want to hear of new jobs.
  await table('freelancerSkills')
    .addColumn('skill', 'text', required)
    .addColumn('userN', 'bigint', required)
    .addColumn('alerts', 'integer', required)
    .addPrimaryKeyConstraint('freelancerSkills_key', ['skill', 'userN'])
    .execute();
  await index('freelancerSkills', ['userN', 'skill']).execute();
  await index('freelancerSkills', ['alerts', 'skill', 'userN']).execute();

  await records('sessions')
    .addColumn('userId', ID, belongsTo('users'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index('sessions', ['userId']).execute();
  await index('sessions', ['expiresAt']).execute();

  await records('blocks')
    .addColumn('userId', ID, belongsTo('users'))
    .addColumn('blockedId', ID, belongsTo('users'))
    .execute();
  await index('blocks', ['userId', 'blockedId']).unique().execute();
  await index('blocks', ['blockedId']).execute();
}
