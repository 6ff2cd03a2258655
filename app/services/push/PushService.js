import { DEFAULT_NOTIFY, EVENTS, messagePreview } from '@freelancer-client-work/rules';
import { deviceAlerts } from './deviceAlerts';
import { inboxQuery } from './inbox';

const PLACEHOLDER_TOKEN = 'local';
const HEARD_UNTIL = 'push/heardUntil';

const fromMessage = ({ message, conversation }) => ({
  type: 'message',
  refId: conversation.id,
  title: conversation.peer.displayName,
  body: messagePreview(message),
  createdAt: message.sentAt,
});

/** Several at once make one alert. It has no subject, and so opens the list. */
const summarise = (missed) => ({
  title: `${missed.length} new notifications`,
  body: missed.map(({ title }) => title).join(' · '),
});

/**
 * The local PushService: `register()`, and `onNotification(handler)`, whose handler gets
 * `{ type, refId, title, body }`. The socket feeds it, so it hears nothing while the app is closed.
 */
export function createPushService({ api, socket, chat, storage, queryClient }) {
  const handlers = new Set();
  const heardLive = new Set();

  const raise = (notification) => handlers.forEach((handler) => handler(notification));
  const isWanted = ({ type }) => (queryClient.getQueryData(['me'])?.notify ?? DEFAULT_NOTIFY)[type];
  // At worst an alert is raised twice.
  const remember = (time) => storage.cache.set(HEARD_UNTIL, time).catch(() => {});

  function hear(notification, { silent } = {}) {
    heardLive.add(notification.refId);
    remember(notification.createdAt);
    if (!silent && isWanted(notification)) raise(notification);
  }

  async function catchUp() {
    heardLive.clear();
    const since = await storage.cache.get(HEARD_UNTIL);
    const { items } = await queryClient.fetchQuery({ ...inboxQuery(api), staleTime: 0 });
    if (heardLive.size === 0) remember(items[0]?.createdAt ?? '');
    // Someone who has just signed in gets the bell's count, and no alert about older news.
    if (since === undefined) return;
    const missed = items
      .filter(({ read, createdAt, refId }) => !read && createdAt > since && !heardLive.has(refId))
      .filter(isWanted);
    if (missed.length > 0) raise(missed.length === 1 ? missed[0] : summarise(missed));
  }

  socket.on(EVENTS.notificationNew, (notification) => hear(notification));
  chat.onIncoming((incoming) => hear(fromMessage(incoming), { silent: incoming.onScreen }));
  // After a failure, the next connection catches up instead.
  for (const event of ['connect', EVENTS.resync]) socket.on(event, () => catchUp().catch(() => {}));

  return {
    /** Never rejects: the list and the banner work without the permission and the token. */
    register: () =>
      Promise.allSettled([deviceAlerts.askOnce(), api.account.setPushToken(PLACEHOLDER_TOKEN)]),

    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
