export const milestonesApi = (http) => ({
  get: (id) => http.get(`/milestones/${id}`),
  add: (contractId, milestone) => http.post(`/contracts/${contractId}/milestones`, milestone),
  edit: (id, changes) => http.patch(`/milestones/${id}`, changes),
  remove: (id) => http.delete(`/milestones/${id}`),
  fund: (id, card) => http.post(`/milestones/${id}/fund`, card),
  submit: (id, note) => http.post(`/milestones/${id}/submit`, note),
  requestChanges: (id, note) => http.post(`/milestones/${id}/request-changes`, note),
  approve: (id) => http.post(`/milestones/${id}/approve`),
});
