import { useSession } from '../context/session';
import { useList, useRecord } from './queries';

export function useFreelancerSearch({ jobId, q }) {
  const { api } = useSession();
  const params = { jobId, q: q || undefined };
  return useList('freelancer', api.freelancers.search, params, { passing: q !== '' });
}

export const useFreelancer = (id) =>
  useRecord('freelancer', useSession().api.freelancers.get, id, { fromLists: true });
