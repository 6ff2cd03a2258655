export const jobsApi = (http) => ({
  search: (params) => http.get('/jobs', { params }),
  mine: (params) => http.get('/me/jobs', { params }),
  get: (id) => http.get(`/jobs/${id}`),
  post: (job) => http.post('/jobs', job),
  edit: (id, changes) => http.patch(`/jobs/${id}`, changes),
  close: (id) => http.post(`/jobs/${id}/close`),
});
