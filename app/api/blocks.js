export const blocksApi = (http) => ({
  list: (params) => http.get('/blocks', { params }),
  add: (userId) => http.put(`/blocks/${userId}`),
  remove: (userId) => http.delete(`/blocks/${userId}`),
});
