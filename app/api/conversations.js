export const conversationsApi = (http) => ({
  start: (body) => http.post('/conversations', body),
  list: (params) => http.get('/conversations', { params }),
  get: (id) => http.get(`/conversations/${id}`),
  messages: (id, params) => http.get(`/conversations/${id}/messages`, { params }),
  files: (id, params) => http.get(`/conversations/${id}/files`, { params }),
});
