export const invitationsApi = (http) => ({
  send: (jobId, invitation) => http.post(`/jobs/${jobId}/invitations`, invitation),
  list: (params) => http.get('/invitations', { params }),
  get: (id) => http.get(`/invitations/${id}`),
  markSeen: (id) => http.post(`/invitations/${id}/seen`),
  accept: (id) => http.post(`/invitations/${id}/accept`),
  reject: (id, rejection) => http.post(`/invitations/${id}/reject`, rejection),
  withdraw: (id) => http.post(`/invitations/${id}/withdraw`),
});
