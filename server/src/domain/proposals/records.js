import {
  barToOffering,
  barToProposing,
  OPEN_PROPOSAL,
  PROPOSAL_MOVES,
  proposalStatusFor,
} from '@freelancer-client-work/rules';
import { attachmentsById } from '../attachments/records.js';
import { listDealings } from '../dealings.js';
import { profilesById } from '../freelancers/profiles.js';
import { blockedAmong } from '../people.js';
import { standingsOf } from '../standing.js';
import { isoTime, wireAmount } from '../wire.js';

async function present(ctx, rows, user) {
  const files = await attachmentsById(
    ctx,
    rows.flatMap(({ attachmentId }) => attachmentId ?? []),
  );
  const profiles = await profilesById(
    ctx,
    rows.map(({ freelancerId }) => freelancerId),
  );
  const standings = await standingsOf(ctx, rows);
  const isTakenBack = ({ status }) => user.role === 'freelancer' && status === 'withdrawn';
  const blocked = await blockedAmong(
    ctx,
    user.id,
    rows.filter(isTakenBack).map(({ clientId }) => clientId),
  );
  return rows.map((row, i) => {
    const standing = { ...standings[i], job: row.job, blocked: blocked.has(row.clientId) };
    const { offer, offered, contract, invitation } = standing;
    const open = OPEN_PROPOSAL.includes(row.status);
    return {
      ...row,
      freelancer: profiles.get(row.freelancerId),
      status: proposalStatusFor(user.role, row.status),
      bidAmount: wireAmount(row.bidAmount),
      attachment: files.get(row.attachmentId) ?? null,
      offerId: open && offered ? offer.id : null,
      contractId: row.status === 'hired' ? contract.id : null,
      canHire: user.role === 'client' && open && !barToOffering(standing),
      canReapply: isTakenBack(row) && !barToProposing(standing),
      canMessage: user.role === 'client' || Boolean(invitation || offer),
      createdAt: isoTime(row.createdAt),
    };
  });
}

export const PROPOSALS = {
  noun: 'proposal',
  table: 'proposals',
  moves: PROPOSAL_MOVES,
  stateOf: ({ status }) => status,
  present,
  outcomes: {
    withdrawn: 'This proposal has been withdrawn.',
    declined: 'This proposal has been declined.',
    hired: 'This proposal has led to a contract.',
  },
};

export const listProposals = (ctx, user, query) => listDealings(ctx, PROPOSALS, user, query);
