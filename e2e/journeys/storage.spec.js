import { startChat } from '../../server/test/support/chat.js';
import { openRelease, releasedVersions } from '../../server/test/support/releases.js';
import { openApp, PHONE } from './support/browser.js';
import { openChat, withChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { phoneOn } from './support/phone.js';

const savedValues = (phone) => phone.page.evaluate(() => ({ ...localStorage }));

/** Changes what is saved while the app is not running, then starts it. */
async function restartWith(phone, values) {
  const address = phone.page.url();
  await phone.page.goto(new URL('/app/favicon.ico', address).href);
  await phone.page.evaluate((saved) => Object.assign(localStorage, saved), values);
  await phone.page.goto(address);
}

test('a damaged value in storage does not stop the app from starting', async ({ open, market }) => {
  const { id, client, freelancer } = await startChat(market);
  await client.say('Hello there');
  const phone = await openChat(open, freelancer, id);
  await phone.inView('Hello there');
  await phone.setOffline(true);
  await phone.say('Unsent');
  await phone.composer.fill('A draft');
  await expect.poll(async () => Object.keys(await savedValues(phone)).join()).toMatch(/chat:run:/);
  const values = await savedValues(phone);
  await phone.setOffline(false);

  const damages = [
    (text) => text.slice(0, text.length / 2),
    () => '',
    () => 'null',
    () => '7',
    () => '[]',
    () => '{}',
  ];
  for (const damage of damages) {
    await restartWith(
      phone,
      Object.fromEntries(Object.entries(values).map(([key, text]) => [key, damage(text)])),
    );
    await phone.inView('Hello there');
    await expect(phone.composer).toHaveValue('');
  }
});

for (const version of releasedVersions()) {
  test(`the outbox and drafts saved by ${version} open whole`, async ({ browser }) => {
    const { market, world, storage, typed, close } = await openRelease(version);
    const context = await browser.newContext(PHONE);
    const page = await openApp(
      context,
      market.url,
      world.freelancer,
      `messages/${world.conversation.id}`,
    );
    const phone = withChat(phoneOn(page));
    await restartWith(phone, storage);

    await expect(phone.composer).toHaveValue(typed.draft);
    await phone.tap('Retry');
    await expect(phone.ticks(typed.unsent, 'Sent')).toBeVisible();
    await page.goto(`${market.url}/app/jobs/${world.job.id}/propose`);
    await expect(phone.field('Cover letter')).toHaveValue(typed.coverLetter);
    await context.close();
    await close();
  });
}
