export const messagesApi = (http) => ({
  search: (params) => http.get('/messages', { params }),
  remove: (id) => http.delete(`/messages/${id}`),
  report: (id, body) => http.post(`/messages/${id}/report`, body),
});
