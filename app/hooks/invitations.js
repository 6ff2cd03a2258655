import { invitationState, LARGEST_PAGE } from '@freelancer-client-work/rules';
import { useEffect } from 'react';
import { useInFront } from '../context/inFront';
import { useSession } from '../context/session';
import { useNow } from '../utils/useNow';
import { useAction, useList, useRecord } from './queries';
import { useOnline } from './useOnline';

// The tab's badge counts these, up to 99.
const LIVE = { status: 'live', limit: LARGEST_PAGE };

export const useInvitations = (params, options) =>
  useList('invitation', useSession().api.invitations.list, params, options);

/** A freelancer's live invitations, soonest to expire first. */
export const useLiveInvitations = () =>
  useInvitations(LIVE, { enabled: useSession().role === 'freelancer' });

export function usePendingCount() {
  const now = useNow();
  const live = useLiveInvitations().data?.items ?? [];
  return live.filter((invitation) => invitationState(invitation, now) === 'pending').length;
}

export const useInvitation = (id) =>
  useRecord('invitation', useSession().api.invitations.get, id, { fromLists: true });

/** Tells the client that the invitation is on screen. One read offline counts on reconnecting. */
export function useMarkSeen({ id, seenAt }) {
  const { api } = useSession();
  const shown = useInFront();
  const online = useOnline();
  useEffect(() => {
    // Nothing depends on it, and the next opening tries again.
    if (shown && online && !seenAt) api.invitations.markSeen(id).catch(() => {});
  }, [api, id, seenAt, shown, online]);
}

export function useInvite() {
  const { api } = useSession();
  return useAction('invitation', ({ jobId, ...form }) => api.invitations.send(jobId, form));
}

export const useAcceptInvitation = () =>
  useAction('invitation', useSession().api.invitations.accept);

export function useRejectInvitation(id) {
  const { api } = useSession();
  return useAction('invitation', (rejection) => api.invitations.reject(id, rejection));
}

export const useWithdrawInvitation = () =>
  useAction('invitation', useSession().api.invitations.withdraw);
