import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { inviteToNewJob } from './support/invitations';
import { launch, PASSWORD, sees, signUp, tap, type } from './support/phone';

const PENDING = 'Accept to write a proposal, or reject it.';

let freelancer;
let url;

beforeEach(async () => {
  freelancer = await signUp('freelancer', 'Ama Owusu');
  const { id } = await inviteToNewJob(await signUp('client', 'Daniel Reed'), freelancer);
  url = `clientwork://app/invitations/${id}`;
  Linking.getInitialURL.mockResolvedValue(url);
});

async function signIn() {
  await type('Email', freelancer.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
}

test('a link that reaches the open Sign in screen waits there', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  await launch();
  await sees('Welcome back');
  await act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
  await signIn();
  await sees(PENDING);
});

test('a link outlasts a saved session that turns out to have ended', async () => {
  await freelancer.http.post('/auth/sign-out');
  await launch(freelancer);
  await sees('Your session has ended');
  await signIn();
  await sees(PENDING);
});

test('a link that has opened does not open again after the session ends', async () => {
  await launch(freelancer);
  await sees(PENDING);
  // The PushService notes this once the socket has connected.
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('push/'));
  await freelancer.http.post('/auth/sign-out');
  await sees('Your session has ended');
  await signIn();
  await sees('Find your next job');
  expect(screen.queryByText(PENDING)).toBeNull();
});
