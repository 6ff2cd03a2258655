import { jwtDecode } from 'jwt-decode';
import { createApi } from '../../api';
import { createStore } from '../../utils/store';
import { wipeFiles } from '../files';
import { deviceAlerts } from '../push/deviceAlerts';
import { serverUrl } from '../serverUrl';
import { wipeStorage } from '../storage';
import { credentials } from './credentials';
import { openSession } from './openSession';

function ownerOf(token) {
  try {
    return jwtDecode(token).sub;
  } catch {
    return undefined;
  }
}

const wipe = (userId) => Promise.all([wipeStorage(userId), wipeFiles(userId)]);

/** Signs people in and out. Its state is `{ ready, session }`, and why the last session `ended`. */
export function createAuth() {
  const state = createStore({ ready: false, session: null, ended: null });
  const { account } = createApi({ baseUrl: serverUrl });
  let entering = null;
  let leaving = Promise.resolve();

  async function open(token, user) {
    const onUnauthorized = () => leave(session, 'expired');
    const session = await openSession({ token, user, onUnauthorized });
    state.set({ ready: true, session, ended: null });
  }

  async function resume() {
    const [token, lastUser] = await Promise.all([
      credentials.readToken(),
      credentials.readLastUser(),
    ]);
    // The keychain can outlive an uninstall. The note of the last user cannot.
    if (ownerOf(token) === lastUser) await open(token);
  }

  async function switchTo({ token, user }) {
    await leaving;
    const lastUser = await credentials.readLastUser();
    if (lastUser && lastUser !== user.id) await wipe(lastUser);
    await credentials.saveLastUser(user.id);
    await credentials.saveToken(token);
    await open(token, user);
  }

  /** On a slow link, Sign in and Sign up can both be waiting. The first answer counts. */
  function enter(answer) {
    if (!state.get().session) entering ??= switchTo(answer).finally(() => (entering = null));
    return entering;
  }

  /** An expired session keeps its outbox and drafts, in case the same person signs in again. */
  function leave(session, ended) {
    if (session.signal.aborted) return leaving;
    session.close();
    state.set({ ready: true, session: null, ended });
    const keepOwn = ended === 'expired';
    leaving = Promise.allSettled([
      credentials.forgetToken(),
      deviceAlerts.clear(),
      wipeStorage(session.userId, { keepOwn }),
      wipeFiles(session.userId, { keepOwn }),
    ]);
    return leaving;
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,

    // Storage that cannot be read leads to Sign in, where it would otherwise hold the splash screen.
    start: () => resume().finally(() => state.set({ ...state.get(), ready: true })),
    stop: () => state.get().session?.close(),

    signIn: async (form) => enter(await account.signIn(form)),
    signUp: async (form) => enter(await account.signUp(form)),

    signOut() {
      const { session } = state.get();
      // Signing out works offline too. The token then leaves this device without being revoked.
      createApi({ baseUrl: serverUrl, getToken: session.getToken })
        .account.signOut()
        .catch(() => {});
      return leave(session, 'signedOut');
    },

    async deleteAccount(form) {
      const { session } = state.get();
      // Apart from the session, which may end first: the server closes its socket on deletion.
      await createApi({ baseUrl: serverUrl, getToken: session.getToken }).account.remove(form);
      await leave(session, 'signedOut');
      state.set({ ...state.get(), ended: 'signedOut' });
      await wipe(session.userId);
    },
  };
}
