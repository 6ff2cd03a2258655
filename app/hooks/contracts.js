import { useState } from 'react';
import { useSession } from '../context/session';
import { newId } from '../services/ids';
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

/** It keeps one id until it succeeds, so that trying again after a lost reply adds nothing. */
export function useAddMilestone(contractId) {
  const { api } = useSession();
  const [id, setId] = useState(newId);
  return useAction('milestone', async (form) => {
    const milestone = await api.milestones.add(contractId, { ...form, id });
    setId(newId());
    return milestone;
  });
}

/** `move` names a call of the milestones API. */
export function useMilestoneMove(id, move) {
  const { api } = useSession();
  return useAction('milestone', (form) => api.milestones[move](id, form));
}
