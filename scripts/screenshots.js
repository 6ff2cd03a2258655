// Makes the README's picture from the web build and the demo's content.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { LAUNCH_OPTIONS, openApp, PHONE } from '../e2e/journeys/support/browser.js';
import { startMarketplace } from '../server/test/support/marketplace.js';
import { populate } from './demo/populate.js';
import { ROOT } from './run.js';

const market = await startMarketplace();
const { client, freelancer, invitation, conversationId } = await populate(market.url);
// The headless shell would snap letters to whole pixels, as no phone does.
const args = [...LAUNCH_OPTIONS.args, '--font-render-hinting=none'];
const browser = await chromium.launch({ ...LAUNCH_OPTIONS, args });

const SETTLE = 1500;
const SCREENS = [
  [freelancer, 'jobs', 'text=Fixed price'],
  [freelancer, `invitations/${invitation.id}`, 'text=Ask a question'],
  [client, `jobs/${invitation.jobId}/invited`, 'text=Kofi Mensah'],
  [freelancer, `messages/${conversationId}`, 'img[src^="blob:"]'],
];

const pictures = [];
for (const [person, path, sign] of SCREENS) {
  const page = await openApp(
    await browser.newContext({ ...PHONE, deviceScaleFactor: 1.5 }),
    market.url,
    person,
    path,
  );
  await page.waitForSelector(sign);
  await page.waitForTimeout(SETTLE);
  pictures.push(await page.screenshot());
}

await sharp(pictures, { join: { across: pictures.length, shim: 24, background: '#E4E8EE' } })
  .png({ palette: true })
  .toFile(join(ROOT, 'docs/screens.png'));
await browser.close();
await market.close();
