import { startChat } from '../../server/test/support/chat.js';
import { COVER_LETTER, postJob } from '../../server/test/support/samples.js';
import { withChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { invited } from './support/invited.js';

const MOST_STOPS = 40;
const DESKTOP = { hasTouch: false };
const CARD = /Logo redesign.* left/;

/** What is wrong with where the focus is, if anything. */
function focusProblem() {
  const stop = document.activeElement;
  if (stop === document.body) return null;
  const name = stop.ariaLabel ?? stop.textContent;
  if (stop.closest('[aria-hidden=true]')) return `${name} is on a covered screen`;
  // A field shows its focus with its border.
  const ringed = stop.matches('input, textarea') || getComputedStyle(stop).outlineStyle !== 'none';
  return ringed ? null : `${name} shows no focus ring`;
}

/** A phone that is worked with keys alone. Every stop on the way must be one that can be seen. */
function byKeyboard(phone) {
  const { keyboard } = phone.page;

  async function reach(control) {
    await expect(control).toBeEnabled();
    for (let stops = 0; stops < MOST_STOPS; stops++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
      expect(await phone.page.evaluate(focusProblem)).toBeNull();
    }
    throw new Error(`Tab never reached ${control}`);
  }

  return {
    ...withChat(phone),
    keyboard,
    reach,
    async press(control, key = 'Enter') {
      await reach(control);
      await keyboard.press(key);
    },
    async write(label, text) {
      await reach(phone.field(label));
      await keyboard.press('ControlOrMeta+A');
      await keyboard.type(text);
    },
  };
}

test('an invitation is rejected with a reason by keyboard, in a sheet that holds the focus', async ({
  open,
  market,
}) => {
  const { client, freelancer, invitation } = await invited(market);
  const ama = byKeyboard(await open(freelancer, '', DESKTOP));
  await ama.press(ama.button(CARD));
  await ama.press(ama.button('Reject'));

  const focused = ama.dialog().locator(':focus');
  for (const key of [...Array(12).fill('Tab'), ...Array(12).fill('Shift+Tab')]) {
    await expect(focused).toHaveCount(1);
    await ama.keyboard.press(key);
  }
  await ama.keyboard.press('Escape');
  await expect(ama.button('Reject')).toBeFocused();

  await ama.keyboard.press('Space');
  await ama.press(ama.radio('Budget too low'), 'Space');
  await ama.write('I would do it for (optional)', '450');
  await ama.write('Note (optional)', 'Three rounds take a week.');
  await ama.press(ama.button('Reject invitation'));
  await ama.sees('You rejected this invitation');
  expect(await client.get(`/invitations/${invitation.id}`)).toMatchObject({
    reasonCode: 'budget',
    counterAmount: '450.00',
    reason: 'Three rounds take a week.',
  });
});

test('an invitation is accepted and a proposal sent by keyboard, and an error takes the focus', async ({
  open,
  market,
}) => {
  const { client, freelancer, invitation } = await invited(market);
  const ama = byKeyboard(await open(freelancer, '', DESKTOP));
  await ama.press(ama.button(CARD));
  await ama.press(ama.button('Accept'));

  await ama.press(ama.button('Send proposal'));
  await expect(ama.alert('The cover letter is required.')).toBeVisible();
  await expect(ama.field('Cover letter')).toBeFocused();

  await ama.write('Cover letter', COVER_LETTER);
  await ama.write('Your bid', '320');
  await ama.press(ama.button('Send proposal'));
  await ama.sees('Submitted');
  const { proposalId } = await client.get(`/invitations/${invitation.id}`);
  expect((await client.get(`/proposals/${proposalId}`)).bidAmount).toBe('320.00');
});

test('a message is opened, answered and followed by a file, by keyboard', async ({
  open,
  market,
}) => {
  const { client, freelancer } = await startChat(market);
  await client.say('Which typeface?');
  const ama = byKeyboard(await open(freelancer, '', DESKTOP));
  await ama.press(ama.tab('Contracts'));
  await ama.press(ama.tab('Messages'), 'Space');
  await ama.press(ama.button(/Which typeface/));

  await ama.press(ama.button(/^Options for message from Daniel/));
  await ama.press(ama.button('Reply'));
  await expect(ama.composer).toBeFocused();
  await ama.keyboard.type('Inter');
  await ama.keyboard.press('Enter');
  await expect(ama.ticks('Inter', 'Sent')).toBeVisible();

  const chooser = ama.page.waitForEvent('filechooser');
  await ama.press(ama.button('Attach a file'));
  const notes = { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Inter, bold') };
  await (await chooser).setFiles(notes);
  await expect(ama.button('Remove Notes.txt')).toBeVisible();
  await ama.press(ama.button('Send'));
  await expect(ama.ticks('Notes.txt', 'Sent')).toBeVisible();

  expect((await client.history()).items.slice(1)).toMatchObject([
    { body: 'Inter', replyTo: { excerpt: 'Which typeface?' } },
    { attachment: { fileName: 'Notes.txt' } },
  ]);
});

test('Tab follows a long list in order, though its rows are reused', async ({ open, market }) => {
  const client = await market.client();
  const titles = Array.from({ length: 18 }, (_, i) => `Poster number ${i + 10}`);
  for (const title of titles) await postJob(client, { title });
  const daniel = byKeyboard(await open(client, '', DESKTOP));
  const [newest, ...older] = titles.toReversed().map((title) => daniel.button(new RegExp(title)));
  await daniel.reach(newest);
  for (const card of older) {
    await expect(card).toBeAttached();
    await daniel.keyboard.press('Tab');
    await expect(card).toBeFocused();
  }
});
