// Each tab stands for one device, so a client and a freelancer can be signed in side by side.
export const credentials = {
  readToken: async () => sessionStorage.getItem('token'),
  saveToken: async (token) => sessionStorage.setItem('token', token),
  forgetToken: async () => sessionStorage.removeItem('token'),
  readLastUser: async () => sessionStorage.getItem('lastUser'),
  saveLastUser: async (userId) => sessionStorage.setItem('lastUser', userId),
};
