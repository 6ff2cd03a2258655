import { DAY } from '@freelancer-client-work/rules';
import { startChat } from '../../server/test/support/chat.js';
import { pdf, png } from '../../server/test/support/files.js';
import { postJob, upload } from '../../server/test/support/samples.js';
import { sayMany, withChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

async function chatWith(market, freelancer, displayName, title) {
  const client = await market.client({ displayName });
  const job = title && (await postJob(client, { title }));
  return startChat(market, { client, freelancer, jobId: job?.id });
}

const topOf = async (phone, name) => (await phone.button(name).boundingBox()).y;

test('the Messages tab is live: order, previews, drafts and counts', async ({ open, market }) => {
  const freelancer = await market.freelancer();
  const ama = withChat(await open(freelancer, 'messages'));
  await ama.sees('No messages yet');
  await ama.inspect('messages-empty');

  const daniel = await chatWith(market, freelancer, 'Daniel Reed', 'Logo redesign');
  const priya = await chatWith(market, freelancer, 'Priya Nair', 'Landing page copy');
  const longName = 'Maximiliane von Hohenzollern-Sigmaringen und zu Liechtenste';
  const max = await chatWith(
    market,
    freelancer,
    longName,
    'A checkout bug that shows only on Tuesdays in some time zones',
  );
  const layla = await chatWith(market, freelancer, 'ليلى حسن');
  await chatWith(market, freelancer, 'Silent Sam');
  market.clock.advance(-DAY);
  await max.freelancer.say('I pushed the fix, can you check on your side when you have a moment?');
  market.clock.advance(DAY);
  await layla.client.say('شكرا جزيلا على المساعدة');
  await priya.client.say({
    attachmentId: (await upload(priya.client, 'hero.png', await png())).id,
  });
  await sayMany(daniel.client, 2);

  await expect(ama.button(/^Daniel Reed .* Logo redesign Note 2. 2 unread/)).toBeVisible();
  await expect(ama.button(/^Priya Nair .* Photo 1 unread/)).toBeVisible();
  await expect(ama.button(/^Maximiliane.* Yesterday .* You: I pushed/)).toBeVisible();
  await expect(ama.tab('Messages')).toHaveAccessibleName('Messages, 4 waiting');
  await expect(ama.text('Silent Sam')).toBeHidden();
  expect(await topOf(ama, /Logo redesign/)).toBeLessThan(await topOf(ama, /Landing page/));

  await ama.tap(/Landing page/);
  await ama.composer.fill('Lovely, thanks');
  await expect.poll(async () => (await priya.freelancer.conversation()).unreadCount).toBe(0);
  await ama.tap('Back');
  await expect(ama.button(/^Priya Nair .* Draft: Lovely/)).toBeVisible();
  await expect(ama.tab('Messages')).toHaveAccessibleName('Messages, 3 waiting');
  await expect(ama.page.getByRole('alert')).toBeHidden();
  await ama.inspect('messages');

  await max.client.say('It works');
  await expect(ama.button(/^Maximiliane.*It works 1 unread/)).toBeVisible();
  expect(await topOf(ama, /^Maximiliane.*1 unread/)).toBeLessThan(
    await topOf(ama, /Logo redesign/),
  );
});

test('search finds people, jobs, words and file names, and opens at the message', async ({
  open,
  market,
}) => {
  const freelancer = await market.freelancer();
  const { client, freelancer: reader } = await chatWith(
    market,
    freelancer,
    'Daniel Reed',
    'Café logo',
  );
  await sayMany(client, 40, 'Before');
  await client.say('After thinking it over for a week, we want the café sign in green');
  await client.say({ attachmentId: (await upload(client, 'Invoice March.pdf', pdf())).id });
  await reader.read((await sayMany(client, 150, 'After')).at(-1).seq);
  const ama = withChat(await open(freelancer, 'messages'));

  await ama.fill({ 'Search messages': 'zebra' });
  await ama.sees('Nothing found');
  await ama.fill({ 'Search messages': 'dan' });
  await expect(ama.button(/^Daniel Reed .*After 150/)).toBeVisible();
  await ama.fill({ 'Search messages': 'invoi' });
  await expect(ama.button(/Invoice March\.pdf/)).toBeVisible();

  await ama.fill({ 'Search messages': 'cafe' });
  await expect(ama.heading('People and jobs')).toBeVisible();
  await expect(ama.button(/….*café sign/)).toBeVisible();
  await ama.inspect('messages-search');
  await ama.tap(/café sign/);
  await ama.inView('café sign');
  await ama.inspect('conversation-found');

  // Reading on from there reaches the newest message.
  await expect(async () => {
    await ama.scrollBy(1500);
    await expect(ama.bubble('After 150.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
