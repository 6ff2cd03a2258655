import { proposalForm, suggestedBid } from '@freelancer-client-work/rules';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../context/session';
import { useMe } from './account';
import { useAction, useList, useRecord } from './queries';
import { useDraft } from './useDraft';
import { useSchemaForm } from './useSchemaForm';
import { useSingleAttachment } from './useSingleAttachment';

const draftKey = (jobId) => `proposal:${jobId}`;

export const useProposals = (params) =>
  useList('proposal', useSession().api.proposals.list, params);

export const useProposal = (id) =>
  useRecord('proposal', useSession().api.proposals.get, id, { fromLists: true });

/** `move` is `withdraw`, `shortlist` or `decline`. */
export const useMoveProposal = (move) => useAction('proposal', useSession().api.proposals[move]);

export const useHasProposalDraft = (jobId) => Boolean(useDraft(draftKey(jobId))[0]?.coverLetter);

/** The proposal form, saved as it is typed. `send(values)` drops the draft once the server has it. */
export function useProposalForm(job) {
  const { api } = useSession();
  const [draft, saveDraft, dropDraft] = useDraft(draftKey(job.id));
  const attachment = useSingleAttachment(draftKey(job.id));
  const submission = useAction('proposal', (proposal) => api.proposals.submit(job.id, proposal));
  const bid = suggestedBid(job, useMe().data).replace(/\.00$/, '');
  const form = useSchemaForm(proposalForm, { coverLetter: '', bidAmount: bid, ...draft });
  const { subscribe, setValue } = form;

  const saveTyped = useEffectEvent(({ type, name, values }) => {
    if (type === 'change') saveDraft({ ...draft, [name]: values[name] });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (change) => saveTyped(change) }),
    [subscribe],
  );

  // The form may open on a saved copy of the job, so an untouched bid follows the true one. It is
  // not lowered unnoticed if the invitation ends in the middle of the letter.
  const suggest = useEffectEvent((amount) => {
    if (!draft || (draft.bidAmount === undefined && job.invitation)) setValue('bidAmount', amount);
  });
  useEffect(() => suggest(bid), [bid]);

  async function send(values) {
    await attachment.send((attachmentId) => submission.send({ ...values, attachmentId }));
    dropDraft();
  }

  return { ...form, attachment, send };
}
