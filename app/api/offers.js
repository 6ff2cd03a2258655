export const offersApi = (http) => ({
  list: (params) => http.get('/offers', { params }),
  get: (id) => http.get(`/offers/${id}`),
  send: (offer) => http.post('/offers', offer),
  accept: (id) => http.post(`/offers/${id}/accept`),
  decline: (id, answer) => http.post(`/offers/${id}/decline`, answer),
  withdraw: (id) => http.post(`/offers/${id}/withdraw`),
});
