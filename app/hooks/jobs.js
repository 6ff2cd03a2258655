import { MINUTE } from '@freelancer-client-work/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../context/session';
import { newId } from '../services/ids';
import { newestRow, useAction, useList, useRecord } from './queries';

// Nothing announces other people's new jobs, so the feed is fetched whenever it comes into view.
// Someone who has read past the first page keeps their place for a while instead.
const feedStaleTime = ({ state }) => (state.data?.pages.length > 1 ? 5 * MINUTE : 0);

export function useJobFeed(filters) {
  const { api } = useSession();
  const passing = Object.keys(filters).length > 0;
  return useList('jobFeed', api.jobs.search, filters, { passing, staleTime: feedStaleTime });
}

export const useMyJobs = (params) => useList('job', useSession().api.jobs.mine, params);

export const useJob = (id) =>
  useRecord('job', useSession().api.jobs.get, id, { enabled: Boolean(id) });

/** The job, or until it arrives its row from a list, which is marked `partial`. */
export function useJobOrRow(id) {
  const query = useJob(id);
  const queryClient = useQueryClient();
  const row =
    !query.data && (newestRow(queryClient, 'job', id) ?? newestRow(queryClient, 'jobFeed', id));
  return row ? { ...query, data: { ...row, partial: true } } : query;
}

/** The job's id is made here, so that trying again after a lost reply posts no second job. */
export function usePostJob() {
  const { api } = useSession();
  const [id] = useState(newId);
  return useAction('job', (job) => api.jobs.post({ ...job, id }));
}

export function useEditJob(id) {
  const { api } = useSession();
  return useAction('job', (changes) => api.jobs.edit(id, changes));
}

export const useCloseJob = () => useAction('job', useSession().api.jobs.close);
