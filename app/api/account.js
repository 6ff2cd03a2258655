export const accountApi = (http) => ({
  signUp: (form) => http.post('/auth/sign-up', form),
  signIn: (form) => http.post('/auth/sign-in', form),
  refresh: () => http.post('/auth/refresh'),
  signOut: () => http.post('/auth/sign-out'),
  get: () => http.get('/me'),
  update: (changes) => http.patch('/me', changes),
  changePassword: (form) => http.put('/me/password', form),
  setPushToken: (token) => http.put('/me/push-token', { token }),
  remove: (form) => http.delete('/me', { data: form }),
});
