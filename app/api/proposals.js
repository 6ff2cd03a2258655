export const proposalsApi = (http) => ({
  submit: (jobId, proposal) => http.post(`/jobs/${jobId}/proposals`, proposal),
  list: (params) => http.get('/proposals', { params }),
  get: (id) => http.get(`/proposals/${id}`),
  withdraw: (id) => http.post(`/proposals/${id}/withdraw`),
  shortlist: (id) => http.post(`/proposals/${id}/shortlist`),
  decline: (id) => http.post(`/proposals/${id}/decline`),
});
