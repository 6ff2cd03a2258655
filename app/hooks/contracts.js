import { useSession } from '../context/session';
import { useAction, useList, useRecord } from './queries';

export function useContracts() {
  const { api } = useSession();
  return useList('contract', api.contracts.list);
}

export function useContract(id) {
  const { api } = useSession();
  return useRecord('contract', api.contracts.get, id, { fromLists: true });
}

export function useEndContract() {
  const { api } = useSession();
  return useAction('contract', api.contracts.end);
}

export function useMilestone(id) {
  const { api } = useSession();
  return useRecord('milestone', api.milestones.get, id);
}

/** `move` names a call of the milestones API. `id` is the milestone's, or for `add` the contract's. */
export function useMilestoneMove(id, move) {
  const { api } = useSession();
  return useAction('milestone', (form) => api.milestones[move](id, form));
}
