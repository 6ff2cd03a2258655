import { DAY, SECOND } from '@freelancer-client-work/rules';
import { jwtDecode } from 'jwt-decode';
import { createApi } from '../../api';
import { createSocket } from '../../api/socket';
import { createChat } from '../chat';
import { loadDrafts } from '../drafts';
import { createFiles } from '../files';
import { newId } from '../ids';
import { followChanges, unlistFile } from '../liveUpdates';
import { watchForeground, watchNetwork } from '../network';
import { followInbox } from '../push/inbox';
import { createPushService } from '../push/PushService';
import { createQueryClient, persistQueries } from '../queryCache';
import { serverUrl } from '../serverUrl';
import { createStorage } from '../storage';
import { credentials } from './credentials';

const RENEW_WITHIN = 29 * DAY;

/** Everything that belongs to one signed-in user. After `close`, none of it acts or writes. */
export async function openSession({ token, user, onUnauthorized }) {
  const { sub: userId, role } = jwtDecode(token);
  const life = new AbortController();
  const { signal } = life;
  const link = { baseUrl: serverUrl, getToken: () => token, onUnauthorized, signal };

  const api = createApi(link);
  const socket = createSocket(link);
  const storage = createStorage(userId, signal);
  const queryClient = createQueryClient();
  const files = createFiles({ ...link, userId, api, storage });
  const onFileDeleted = (messageId) => unlistFile(queryClient, messageId);
  const chat = createChat({ userId, api, socket, storage, files, newId, onFileDeleted });
  const [drafts] = await Promise.all([
    loadDrafts(storage),
    persistQueries(queryClient, storage.cache, signal),
    chat.start(),
  ]);
  if (user) queryClient.setQueryData(['me'], user);

  async function renewToken() {
    if (jwtDecode(token).exp * SECOND - Date.now() > RENEW_WITHIN) return;
    // A failure leaves the old token, and the next connection tries again.
    const renewed = await api.account.refresh().catch(() => null);
    if (!renewed || signal.aborted) return;
    token = renewed.token;
    await credentials.saveToken(token);
  }

  const session = {
    userId,
    role,
    api,
    socket,
    storage,
    queryClient,
    drafts,
    files,
    chat,
    push: createPushService({ api, socket, chat, storage, queryClient }),
    signal,
    getToken: link.getToken,
    close() {
      life.abort();
      chat.close();
      socket.disconnect();
      queryClient.clear();
    },
  };

  socket.on('connect', renewToken);
  followChanges(session);
  followInbox(session);
  watchNetwork(session);
  watchForeground(session);
  socket.connect();
  return session;
}
