export async function up({ records, table, index, ID, required, belongsTo }) {
  await records('attachments')
    .addColumn('ownerId', ID, belongsTo('users'))
    // The one other person who may fetch it. Null until a message or a proposal uses it.
    .addColumn('readerId', ID, (column) => column.references('users.id'))
    .addColumn('storagePath', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .execute();
  await index('attachments', ['ownerId', 'sizeBytes']).execute();
  await index('attachments', ['readerId', 'createdAt']).execute();

  // Files on disk that no attachment holds: still arriving, or on their way out.
  await table('looseFiles')
    .addColumn('storagePath', 'text', (column) => column.primaryKey())
    .addColumn('removeAt', 'bigint', required)
    .execute();
}
