import { randomUUID } from 'node:crypto';
import { toHundredths } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { announceChange } from '../changes.js';
import { presentJob } from './records.js';

export const postJob = (ctx, user, { skills, budget, singleHire = true, ...job }) =>
  transact(ctx, async (tx) => {
    const row = await tx.db
      .insertInto('jobs')
      .values({
        ...job,
        id: randomUUID(),
        clientId: user.id,
        skills: JSON.stringify(skills),
        budget: toHundredths(budget),
        currency: tx.config.currency,
        singleHire: Number(singleHire),
        createdAt: tx.now,
      })
      .returningAll()
      .executeTakeFirst();
    announceChange(tx, [user.id], 'job', row.id);
    return presentJob({ ...row, clientName: user.displayName });
  });
