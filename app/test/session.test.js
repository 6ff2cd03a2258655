import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { launch, PASSWORD, sees, signUp, tap, type } from './support/phone';

test('signing in keeps the token in the secure store, and opens the tabs', async () => {
  const { email } = await signUp('freelancer', 'Ama Owusu');
  await launch();
  await type('Email', email);
  await type('Password', PASSWORD);
  await tap('Sign in');

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
  const token = await SecureStore.getItemAsync('token');
  expect(token).toMatch(/^ey/);
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toContain(token);
});

test('a token left in the keychain by an earlier install signs nobody in', async () => {
  const { token } = await signUp('client', 'Daniel Reed');
  await SecureStore.setItemAsync('token', token);
  await launch();
  await sees('Welcome back');
});

test('a session that ends elsewhere returns to Sign in', async () => {
  const client = await signUp('client', 'Daniel Reed');
  await launch(client);
  await screen.findAllByRole('tab');
  await client.http.post('/auth/sign-out');
  await sees('Your session has ended');
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});
