export const notificationsApi = (http) => ({
  list: (params) => http.get('/notifications', { params }),
  /** With no `ids`, marks them all. */
  markRead: (ids) => http.post('/notifications/read', { ids }),
});
