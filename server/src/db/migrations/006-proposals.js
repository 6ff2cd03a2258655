export async function up({ createDealings, ID, required }) {
  await createDealings('proposals', ['submitted', 'shortlisted', 'hired'], (table) =>
    table
      .addColumn('coverLetter', 'text', required)
      .addColumn('bidAmount', 'bigint', required)
      .addColumn('attachmentId', ID)
      .addColumn('invitationId', ID),
  );
}
