import { DAY, HOUR, MESSAGE_LENGTH, MINUTE } from '@freelancer-client-work/rules';
import { startChat } from '../../server/test/support/chat.js';
import { pdf, png } from '../../server/test/support/files.js';
import { PASSWORD } from '../../server/test/support/person.js';
import { hire, invite, postJob, upload } from '../../server/test/support/samples.js';
import { openChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const clipboardOf = ({ page }) => page.evaluate(() => navigator.clipboard.readText());

async function chatAboutJob(market) {
  const client = await market.client();
  const job = await postJob(client);
  return { job, ...(await startChat(market, { client, jobId: job.id })) };
}

test('Acceptance check 8: a message appears on the other phone within 3 seconds', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const daniel = await openChat(open, client, id);
  const ama = await openChat(open, freelancer, id);
  await ama.sees('Say hello to Daniel Reed');
  await ama.inspect('conversation-empty');
  await ama.page.evaluate(() => {
    window.announced = [];
    document.ariaNotify = (text) => window.announced.push(text);
  });

  await daniel.composer.pressSequentially('Can');
  await ama.sees('typing…');
  await ama.inspect('conversation-typing');

  await daniel.say('Can you send the first sketches today?');
  await expect(ama.bubble('first sketches')).toBeInViewport({ timeout: 3000 });
  await expect(ama.text('typing…')).toBeHidden();
  await expect(daniel.ticks('first sketches', 'Seen')).toBeVisible();
  expect(await ama.page.evaluate(() => window.announced)).toEqual([
    'Daniel Reed: Can you send the first sketches today?',
  ]);
});

test('days, groups, files, quotes and awkward text all fit a small phone', async ({
  open,
  market,
}) => {
  const { id, job, client, freelancer } = await chatAboutJob(market);
  await invite(client, job, freelancer);
  market.clock.advance(-DAY);
  const question = await client.say('Can you send the first sketches today?');
  await client.say('No rush');
  market.clock.advance(DAY);
  await freelancer.say({ body: 'Yes, here is the first one.', replyToId: question.id });
  const sketch = await upload(freelancer, 'sketch.png', await png(600, 300));
  await freelancer.say({ attachmentId: sketch.id });
  const brief = await upload(client, 'Brand brief.pdf', pdf());
  const { seq } = await client.say({ attachmentId: brief.id, body: 'And the brief' });
  await Promise.all([freelancer.read(seq), client.read(seq)]);

  const ama = await openChat(open, freelancer, id);
  await expect(ama.heading('Yesterday')).toBeVisible();
  await expect(ama.heading('Today')).toBeVisible();
  await ama.inspect('conversation');

  await ama.page.setViewportSize({ width: 320, height: 720 });
  await client.say('Donaudampfschifffahrtsgesellschaftskapitän'.repeat(2));
  await client.say('مرحبا، هل يمكنك إرسال الملفات النهائية قبل يوم الجمعة؟');
  await client.say(
    '<b>not bold</b> javascript:alert(1) example.com (https://example.com/a_(b)?c=1).',
  );
  await ama.say('👍🏽🎉');
  await ama.inView('🎉');
  await ama.inspect('conversation-awkward');

  const links = ama.timeline.getByRole('link');
  await expect(links).toHaveText(['https://example.com/a_(b)?c=1']);
  await expect(links).toHaveAttribute('href', 'https://example.com/a_(b)?c=1');
  await ama.inView('<b>not bold</b>');
  const { x, width } = await ama.bubble('Donau').boundingBox();
  expect(x + width).toBeLessThan(320);
});

test('Enter sends, Shift+Enter breaks the line, and a refused text stays', async ({
  open,
  market,
}) => {
  const { id, client } = await startChat(market);
  const daniel = await openChat(open, client, id);
  const { composer } = daniel;

  await composer.fill('  ');
  await composer.press('Enter');
  await expect(daniel.alert('Write a message')).toBeVisible();

  const tooLong = '😀'.repeat(MESSAGE_LENGTH + 1);
  await composer.fill(tooLong);
  await daniel.sees('10,001 / 10,000');
  await daniel.tap('Send');
  await expect(daniel.alert('at most 10,000 characters')).toBeVisible();
  await expect(composer).toHaveValue(tooLong);
  await daniel.inspect('conversation-too-long');

  await composer.fill('Two');
  await composer.press('Shift+Enter');
  await composer.pressSequentially('lines');
  await composer.press('Enter');
  await expect(daniel.ticks('lines', 'Sent')).toBeVisible();
  await expect(composer).toHaveValue('');
  await expect(composer).toBeFocused();
  expect((await client.history()).items.map(({ body }) => body)).toEqual(['Two\nlines']);
});

test('a message is answered by its menu, a long press or a swipe, and can be copied', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await client.say('Which typeface?');
  await client.say('And which colour?');
  const ama = await openChat(open, freelancer, id, CLIPBOARD);
  const { mouse, keyboard } = ama.page;

  await ama.button(/^Options for .*typeface/).press('Enter');
  await ama.inspect('message-menu');
  await ama.button('Reply').press('Enter');
  await expect(ama.composer).toBeFocused();
  await keyboard.type('Inter');
  await ama.inspect('conversation-replying');
  await keyboard.press('Enter');
  await expect(ama.ticks('Inter', 'Sent')).toBeVisible();
  await expect(ama.button('Go to quoted message. Daniel Reed: Which typeface?')).toBeVisible();

  const { x, y } = await ama.bubble('colour').boundingBox();
  await mouse.move(x + 60, y + 20);
  await mouse.down();
  await mouse.move(x + 200, y + 20, { steps: 10 });
  await mouse.up();
  await ama.sees('Replying to Daniel Reed');
  await ama.composer.press('Escape');
  await expect(ama.button('Cancel reply')).toBeHidden();

  await ama.bubble('colour').hover();
  await mouse.down();
  await expect(ama.button('Copy')).toBeVisible();
  await mouse.up();
  await ama.tap('Copy');
  await expect(ama.alert('Copied')).toBeVisible();
  expect(await clipboardOf(ama)).toBe('And which colour?');
});

test('deleting for both removes the text, its quotes and a reply in the making', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  market.clock.advance(-HOUR - MINUTE);
  await client.say('Too old to take back');
  market.clock.advance(HOUR + MINUTE);
  const secret = await client.say('The password is hunter2');
  await freelancer.say({ body: 'Wrong chat?', replyToId: secret.id });
  const daniel = await openChat(open, client, id);
  const ama = await openChat(open, freelancer, id);
  await ama.choose('The password', 'Reply');
  await ama.sees('Replying to');

  await daniel.choose('The password', 'Delete for both');
  await daniel.tap('Delete');
  for (const phone of [daniel, ama]) {
    await expect(phone.text('Message deleted')).toHaveCount(2);
    await expect(phone.text('hunter2')).toHaveCount(0);
  }
  await ama.inspect('conversation-deleted');

  await daniel.tap(/^Options for .*Too old/);
  await expect(daniel.button('Copy')).toBeVisible();
  await expect(daniel.button('Delete for both')).toBeHidden();
});

test('the deal strip follows the deal, and opens it', async ({ open, market }) => {
  const { id, job, client, freelancer } = await chatAboutJob(market);
  const ama = await openChat(open, freelancer, id);
  await expect(ama.button('Logo redesign, view job')).toBeVisible();
  await invite(client, job, freelancer);
  await expect(ama.button('Logo redesign, Invitation pending')).toBeVisible();
  const contract = await hire(client, job, freelancer);
  await expect(ama.button('Logo redesign, Contract active')).toBeVisible();

  await ama.tap('Conversation options');
  await ama.tap('Block');
  await ama.sees('Block Daniel Reed?');
  await ama.tap('Block');
  await expect(ama.alert(/contract/i)).toBeVisible();

  await ama.tap('Logo redesign, Contract active');
  await expect(ama.page).toHaveURL(new RegExp(`contracts/${contract.id}`));
});

test('a block closes both sides, keeps the draft, allows a report and can be undone', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await client.say('Pay me outside the app');
  const daniel = await openChat(open, client, id, CLIPBOARD);
  const ama = await openChat(open, freelancer, id);
  await daniel.composer.fill('Hello?');

  await ama.tap('Conversation options');
  await ama.inspect('conversation-menu');
  await ama.tap('Block');
  await ama.sees('Block Daniel Reed?');
  await ama.tap('Block');
  await expect(ama.alert('You blocked this person')).toBeVisible();
  await ama.inspect('conversation-blocking');
  await expect(daniel.alert('not taking messages')).toBeVisible();
  await daniel.inspect('conversation-blocked');
  await daniel.tap('Copy draft');
  expect(await clipboardOf(daniel)).toBe('Hello?');

  await ama.choose('Pay me', 'Report');
  await ama.tap('Send report');
  await expect(ama.alert('The reason is required')).toBeVisible();
  await ama.inspect('report');
  await ama.fill({ 'What is wrong with it?': 'A scam' });
  await ama.tap('Send report');
  await expect(ama.alert('Report sent')).toBeVisible();
  const reports = await market.ctx.db.selectFrom('reports').select(['reason', 'body']).execute();
  expect(reports).toEqual([{ reason: 'A scam', body: 'Pay me outside the app' }]);

  await ama.tap('Unblock');
  await expect(daniel.composer).toHaveValue('Hello?');
  await daniel.tap('Send');
  await ama.inView('Hello?');
});

test('a conversation with a deleted account can be read, and says why it is closed', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await client.say('Goodbye');
  const ama = await openChat(open, freelancer, id);
  await client.delete('/me', { password: PASSWORD });
  await expect(ama.alert('deleted their account')).toBeVisible();
  await expect(ama.heading('Deleted user')).toBeVisible();
  await ama.inView('Goodbye');
  await expect(ama.button('Go to the latest message')).toBeHidden();
  await ama.inspect('conversation-peer-deleted');
});

test('a link to a conversation of other people shows nothing of it', async ({ open, market }) => {
  const { id, client } = await startChat(market);
  await client.say('Private');
  const stranger = await open(await market.freelancer(), `messages/${id}`);
  await stranger.sees('No longer here');
  await expect(stranger.field('Message')).toBeHidden();
  await stranger.inspect('conversation-missing');
});
