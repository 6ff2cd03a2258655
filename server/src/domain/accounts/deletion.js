import { DELETED_USER } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { destroyAttachments, destroyUnusedAttachments } from '../attachments/records.js';
import { closeConversations } from '../chat/closing.js';
import { partyColumn } from '../dealings.js';
import { endDealings, lockUnlessHired } from '../endings.js';
import { jobIndex } from '../jobs/search.js';
import { lockSelf } from '../people.js';
import { confirmPassword } from './passwords.js';
import { changeAccount } from './profile.js';
import { endSessions } from './sessions.js';

const EMPTIED = {
  displayName: DELETED_USER,
  email: null,
  passwordHash: null,
  title: '',
  bio: '',
  skills: '[]',
  hourlyRate: null,
  completedContracts: 0,
  notify: '{}',
  pushToken: null,
};

/** What each side wrote in its dealings. An invitation also greets its freelancer by name. */
const WRITTEN = {
  client: { invitations: { message: '' } },
  freelancer: { invitations: { message: '', reason: null }, offers: { reason: null } },
};

async function eraseDealings(tx, user) {
  const own = (query) => query.where(partyColumn(user), '=', user.id);
  await destroyAttachments(tx, own(tx.db.selectFrom('proposals').select('attachmentId')));
  const erased = {
    ...WRITTEN[user.role],
    proposals: { attachmentId: null, ...(user.role === 'freelancer' && { coverLetter: '' }) },
  };
  for (const [table, blanks] of Object.entries(erased))
    await own(tx.db.updateTable(table).set(blanks)).execute();
}

/** A job that the other side still has a record of keeps its id and title. The rest go. */
async function eraseJobs(tx, user) {
  const own = (query) => query.where('jobs.clientId', '=', user.id);
  await jobIndex.remove(tx, own(tx.db.selectFrom('jobs').select('n')));
  const unknownTo = (query, table) =>
    query.where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom(table)
            .select('jobId')
            .where(`${table}.clientId`, '=', user.id)
            .whereRef('jobId', '=', 'jobs.id'),
        ),
      ),
    );
  await ['invitations', 'proposals', 'offers', 'conversations']
    .reduce(unknownTo, own(tx.db.deleteFrom('jobs')))
    .execute();
  await own(tx.db.updateTable('jobs'))
    .set({ description: '', skills: '[]', budget: 0, status: 'closed', deletedAt: tx.now })
    .execute();
}

const lockOwnJobs = (tx, user) =>
  tx.db
    .selectFrom('jobs')
    .select('id')
    .where('clientId', '=', user.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export async function deleteAccount(ctx, user, { password }) {
  const own = { [partyColumn(user)]: user.id };
  await confirmPassword(ctx, user, password);
  await transact(ctx, async (tx) => {
    await lockSelf(tx, user);
    await lockOwnJobs(tx, user);
    await lockUnlessHired(tx, own, 'delete your account');
    // Before the conversations, which is the order that unblocking locks them in.
    await tx.db
      .deleteFrom('blocks')
      .where((eb) => eb.or({ userId: user.id, blockedId: user.id }))
      .execute();
    await closeConversations(tx, user);
    // Changing the email bars every new row that refers to this person. Done before the locks
    // above, it would deadlock with a move that holds one and has yet to store its notice.
    await changeAccount(tx, user.id, { ...EMPTIED, deletedAt: tx.now });
    await tx.db.deleteFrom('notifications').where('actorId', '=', user.id).execute();
    // The name has gone, so the notices of what ends do not carry it.
    await endDealings(tx, own, user.role, 'deleted');
    await eraseDealings(tx, user);
    await eraseJobs(tx, user);
    await destroyUnusedAttachments(tx, user.id);
    await tx.db.deleteFrom('notifications').where('userId', '=', user.id).execute();
    await endSessions(tx, user.id);
  });
}
