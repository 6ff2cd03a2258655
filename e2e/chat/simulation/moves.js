// What can happen next. Each move takes the world and one of its phones.
import { SECOND } from '@freelancer-client-work/rules';

const confirmed = ({ screen }) => screen?.entries().filter(({ seq }) => seq) ?? [];

/** What may pass next. A socket keeps the order of what the app emits; the rest can come late. */
export function passable({ gates }) {
  const packets = [...gates.waiting];
  const [, ...queued] = packets.filter(({ kind }) => kind.startsWith('message:'));
  return packets
    .filter((one) => !queued.includes(one))
    .sort((a, b) => a.kind.localeCompare(b.kind));
}

const deliver = ({ pick }, phone) => pick(passable(phone))?.deliver();

function lose({ pick, gaps }, phone) {
  const losable = /^(ack message:send|event message:new|answer|list|get|messages|upload)/;
  const packet = pick(passable(phone).filter(({ kind }) => losable.test(kind)));
  if (packet?.kind === 'event message:new') gaps.add(packet.detail.conversationId);
  packet?.lose();
}

export function open({ shown }, phone, conversationId) {
  phone.screen?.leave();
  const screen = phone.open(conversationId);
  const note = () =>
    shown.push({ userId: phone.person.id, conversationId, entries: screen.entries() });
  const stop = screen.timeline.subscribe(note);
  phone.screen = { ...screen, conversationId, leave: () => [stop(), screen.leave()] };
}

const openAny = (world, phone) => open(world, phone, world.pick(world.conversationIds));

function write(world, phone) {
  const { random, pick, written } = world;
  if (!phone.screen) openAny(world, phone);
  const { screen } = phone;
  const isFile = random() < 0.15;
  const sending = screen.send({
    body: `text ${written.length}`,
    files: isFile ? [phone.files.pick('notes.txt')] : [],
    replyTo: random() < 0.25 ? pick(confirmed(phone)) : null,
  });
  const { id } = screen.entries().at(-1);
  const message = { id, phone, conversationId: screen.conversationId, isFile };
  written.push(message);
  sending.then(() => (message.saved = true));
}

export function noteRetries({ written }, failed) {
  for (const message of written) message.retried ||= failed.some(({ id }) => id === message.id);
}

function retry(world, { screen }) {
  if (!screen) return;
  screen.jumpToLatest();
  const failed = screen.entries().filter(({ failure }) => failure);
  noteRetries(world, failed);
  screen.retryAll();
}

function read({ pick }, phone) {
  const entry = pick(confirmed(phone).slice(-3));
  if (entry) phone.screen.markRead(entry.seq);
}

function remove({ pick }, phone) {
  const entry = pick(confirmed(phone).filter(({ senderId }) => senderId === phone.person.id));
  if (entry) phone.screen.remove(entry.id).catch(() => {});
}

function kill({ random }, phone) {
  phone.screen = null;
  return phone.relaunch({ offline: random() < 0.3 });
}

async function restartServer({ market, phones }) {
  for (const { link } of phones) link.cut();
  await market.restart();
}

const WEIGHTS = [
  [700, deliver],
  [70, write],
  [35, lose],
  [20, openAny],
  [30, read],
  [10, remove],
  [15, retry],
  [15, (_, { link }) => link.cut()],
  [50, (_, { link }) => link.mend()],
  [30, ({ pick }, { clock }) => clock.advance(pick([1, 1, 3, 10, 31]) * SECOND)],
  [10, ({ random }, { chat }) => chat.setForeground(random() < 0.7)],
  [10, kill],
  [1, restartServer],
];

/** Each move as many times as its weight. */
export const MOVES = WEIGHTS.flatMap(([weight, move]) => Array(weight).fill(move));
