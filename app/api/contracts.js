export const contractsApi = (http) => ({
  list: (params) => http.get('/contracts', { params }),
  get: (id) => http.get(`/contracts/${id}`),
  end: (id) => http.post(`/contracts/${id}/end`),
});
