export const freelancersApi = (http) => ({
  search: (params) => http.get('/freelancers', { params }),
  get: (id) => http.get(`/freelancers/${id}`),
});
