import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { createAuth } from '../services/session';
import { credentials } from '../services/session/credentials';
import { PASSWORD, signUp } from './support/phone';

let auth;
afterEach(() => auth.stop());

const everythingSaved = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signIn({ email }) {
  await auth.signIn({ email, password: PASSWORD });
  return auth.getState().session;
}

/** Signs a client in, and leaves a draft and an unsent message in a conversation. */
async function leaveWorkUnsent() {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  auth = createAuth();
  const session = await signIn(client);
  const { id } = await session.chat.startConversation({ userId: freelancer.id });
  session.socket.disconnect();
  session.drafts.set(`chat:${id}`, 'half a thought');
  await session.chat.thread(id).send({ body: 'not yet sent' });
  await waitFor(async () => expect(await everythingSaved()).toContain('half a thought'));
  return { id, client, freelancer, session };
}

test('two accounts on one phone: the second gets nothing of the first, not even its 401', async () => {
  const { id, freelancer, session: first } = await leaveWorkUnsent();
  first.chat.refreshList();
  await auth.signOut();
  const second = await signIn(freelancer);
  first.socket.emitReserved('connect_error', new Error('unauthorized'));
  await second.chat.refreshList();

  expect(auth.getState().session).toBe(second);
  expect([second.chat.unsentCount(), second.chat.list.get().items]).toEqual([0, []]);
  expect(await everythingSaved()).not.toMatch(/half a thought|not yet sent/);
  expect((await freelancer.http.get(`/conversations/${id}`)).lastSeq).toBe(0);
});

test('after a 401, the same person gets their draft back and their message goes', async () => {
  const { id, client, session } = await leaveWorkUnsent();
  await session.api.account.signOut();
  await session.chat.refreshList();
  expect(auth.getState()).toMatchObject({ session: null, ended: 'expired' });

  const { chat, drafts } = await signIn(client);
  expect(drafts.get(`chat:${id}`)).toBe('half a thought');
  await waitFor(() => expect(chat.unsentCount()).toBe(0));
  expect((await client.http.get(`/conversations/${id}`)).lastMessage.body).toBe('not yet sent');
});

test('after a 401, anyone else signing in wipes what was waiting', async () => {
  const { freelancer, session } = await leaveWorkUnsent();
  await session.api.account.signOut();
  await session.chat.refreshList();
  await signIn(freelancer);
  expect(await everythingSaved()).not.toMatch(/half a thought|not yet sent/);
});

test('two sign-ins that are answered together open one session', async () => {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  auth = createAuth();
  const opened = new Set();
  auth.subscribe(() => opened.add(auth.getState().session));
  await Promise.all([signIn(client), signIn(freelancer)]);
  for (const session of opened) session.close();

  expect([...opened].map(({ getToken }) => getToken())).toEqual([await credentials.readToken()]);
});

function joins(type) {
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ type, isConnected: true, isInternetReachable: true });
}

test('leaving Wi-Fi, a message does not wait for the dead link to time out', async () => {
  const client = await signUp('client', 'Daniel Reed');
  const freelancer = await signUp('freelancer', 'Ama Owusu');
  auth = createAuth();
  const { chat, socket } = await signIn(client);
  const { id } = await chat.startConversation({ userId: freelancer.id });
  await waitFor(() => expect(socket.connected).toBe(true));
  const drops = [];
  socket.on('disconnect', (reason) => drops.push(reason));

  joins('wifi');
  joins('wifi');
  expect(socket.connected).toBe(true);
  socket.io.engine.transport.ws.send = () => {};
  await chat.thread(id).send({ body: 'On my way' });
  joins('cellular');

  await waitFor(() => expect(chat.unsentCount()).toBe(0));
  expect(drops).toEqual(['io client disconnect']);
  expect((await freelancer.http.get(`/conversations/${id}`)).lastSeq).toBe(1);
});

test('leaving Wi-Fi while connecting, the attempt does not run to its timeout', async () => {
  auth = createAuth();
  const { socket } = await signIn(await signUp('client', 'Daniel Reed'));
  const failures = [];
  socket.on('connect_error', ({ message }) => failures.push(message));
  joins('wifi');
  expect(socket.io.engine.readyState).toBe('opening');
  joins('cellular');

  await waitFor(() => expect(socket.connected).toBe(true));
  expect(failures).toEqual([]);
});
