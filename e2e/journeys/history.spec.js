import { startChat } from '../../server/test/support/chat.js';
import { postJob } from '../../server/test/support/samples.js';
import { openChat, sayMany } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const OLDER_PAGE = /messages\?.*before=/;

async function readChat(market, count, people) {
  const chat = await startChat(market, people);
  const notes = await sayMany(chat.client, count);
  await chat.freelancer.read(count);
  return { ...chat, notes };
}

/** Waits until the list has come to rest, and gives a message in view and where it stands. */
async function restingPlace(phone) {
  let place = {};
  await expect
    .poll(
      async () => {
        const before = place;
        const [text] = (await phone.bubbles({ inView: true })).slice(2);
        place = { text, top: text && (await phone.topOf(text)) };
        return Boolean(text) && text === before.text && place.top === before.top;
      },
      { intervals: [300] },
    )
    .toBe(true);
  return place;
}

test('a conversation opens at the first unread message, and reads only what was seen', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await readChat(market, 30);
  await sayMany(client, 90, 'News');
  const ama = await openChat(open, freelancer, id);
  await expect(ama.heading('Unread messages')).toBeInViewport();
  await ama.inView('News 1.');
  await expect(ama.button(/^7\d new messages$/)).toBeVisible();
  const { unreadCount } = await freelancer.conversation();
  await expect(ama.bubble(`News ${90 - unreadCount}.`)).toBeInViewport();
  await ama.inspect('conversation-unread');

  await ama.tap(/new messages/);
  await ama.inView('News 90.');
  await expect.poll(async () => (await freelancer.conversation()).unreadCount).toBe(0);
  await expect(ama.button(/new message|latest message/)).toBeHidden();
});

test('an incoming message follows a reader at the end, and leaves one in history', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await readChat(market, 45);
  const ama = await openChat(open, freelancer, id, { reducedMotion: 'no-preference' });
  await ama.inView('Note 45.');
  await sayMany(client, 5, 'Burst');
  await client.say(`Tall${'\nline'.repeat(12)}`);
  await ama.inView('Tall');
  await restingPlace(ama);

  await ama.scrollBy(-700);
  await expect(ama.button('Go to the latest message')).toBeVisible();
  const place = await restingPlace(ama);
  await sayMany(client, 2, 'Later');
  await expect(ama.button('2 new messages')).toBeVisible();
  expect(await restingPlace(ama)).toEqual(place);
  expect((await freelancer.conversation()).unreadCount).toBe(2);

  await ama.say('Back down');
  await ama.inView('Back down');
  await ama.composer.fill('a\nb\nc\nd\ne');
  await ama.inView('Back down');
});

test('an older page arrives without a jump, and one that failed can be asked for again', async ({
  open,
  market,
}) => {
  const { id, freelancer } = await readChat(market, 100);
  const ama = await openChat(open, freelancer, id);
  await ama.inView('Note 100.');
  await restingPlace(ama);
  await ama.page.route(OLDER_PAGE, (route) => route.abort());
  await ama.scrollToTop('Note 51.');
  await expect(ama.button('Load earlier messages')).toBeInViewport();
  const top = await ama.topOf('Note 51.');

  await ama.page.unroute(OLDER_PAGE);
  await ama.tap('Load earlier messages');
  await expect(ama.bubble('Note 50.')).toBeInViewport();
  await restingPlace(ama);
  expect(await ama.topOf('Note 51.')).toBe(top);
  await ama.scrollToTop('Note 1.');
  await expect(ama.heading('Today')).toBeInViewport();
});

test('a quote jumps to its message, near or far, and the way back is one tap', async ({
  open,
  market,
}) => {
  const { id, client, freelancer, notes } = await readChat(market, 400);
  await client.say({ body: 'Near', replyToId: notes[364].id });
  const { seq } = await client.say({ body: 'Far', replyToId: notes[99].id });
  await freelancer.read(seq);
  const ama = await openChat(open, freelancer, id);
  await ama.inView('Far');

  for (const note of ['Note 365.', 'Note 100.']) {
    await restingPlace(ama);
    await ama.tap(`Go to quoted message. Daniel Reed: ${note}`);
    await expect.poll(() => ama.bubbles({ inView: true })).toContain(note);
    await ama.inspect('conversation-jump');
    await ama.tap('Go to the latest message');
    await ama.inView('Far');
  }
});

test('coming back from the job finds the same place', async ({ open, market }) => {
  const client = await market.client();
  const job = await postJob(client);
  const { id, freelancer } = await readChat(market, 50, { client, jobId: job.id });
  const ama = await openChat(open, freelancer, id);
  await ama.inView('Note 50.');

  for (const distance of [0, -600]) {
    await restingPlace(ama);
    await ama.scrollBy(distance);
    const place = await restingPlace(ama);
    await ama.tap('Logo redesign, view job');
    await ama.sees('coffee roaster');
    await ama.tap('Back');
    expect(await restingPlace(ama)).toEqual(place);
  }
});
