import { useSession } from '../context/session';
import { useAction, useList, useRecord } from './queries';

const WAITING = { status: 'sent' };

/** The offers that wait for an answer: those received, or for a client those sent. */
export function useWaitingOffers() {
  const { api } = useSession();
  return useList('offer', api.offers.list, WAITING);
}

/** The offer on this job that already waits for this freelancer's answer, if there is one. */
export function useWaitingOffer(jobId, freelancerId) {
  const { api } = useSession();
  const { data } = useList('offer', api.offers.list, { ...WAITING, jobId });
  return data?.items.find((offer) => offer.freelancerId === freelancerId);
}

export function useOffer(id) {
  const { api } = useSession();
  return useRecord('offer', api.offers.get, id, { fromLists: true });
}

export function useSendOffer() {
  const { api } = useSession();
  return useAction('offer', api.offers.send);
}

/** `move` is `accept`, `decline` or `withdraw`. */
export function useOfferMove(id, move) {
  const { api } = useSession();
  return useAction('offer', (form) => api.offers[move](id, form));
}
