import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export const credentials = {
  // Android fails to decrypt a value whose key it has lost. That only means signing in again.
  readToken: () => SecureStore.getItemAsync('token').catch(() => null),
  saveToken: (token) => SecureStore.setItemAsync('token', token),
  forgetToken: () => SecureStore.deleteItemAsync('token'),
  readLastUser: () => AsyncStorage.getItem('lastUser'),
  saveLastUser: (userId) => AsyncStorage.setItem('lastUser', userId),
};
