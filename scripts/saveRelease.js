// Saves a marketplace and a phone's storage in this release's formats, for later releases' tests.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS, openApp, PHONE } from '../e2e/journeys/support/browser.js';
import { withChat } from '../e2e/journeys/support/chat.js';
import { phoneOn } from '../e2e/journeys/support/phone.js';
import { sqliteFile } from '../server/src/db/sqlite.js';
import { startMarketplace } from '../server/test/support/marketplace.js';
import { command } from '../server/test/support/process.js';
import { RELEASE_ENV, RELEASES } from '../server/test/support/releases.js';
import { readEverything } from '../server/test/support/snapshot.js';
import { buildWorld } from '../server/test/support/world.js';
import { ROOT } from './run.js';

const TYPED = {
  coverLetter: 'Half of a cover letter',
  unsent: 'Not sent yet',
  draft: 'Half of a message',
};

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
const folder = join(RELEASES, version);
const market = await startMarketplace({ env: RELEASE_ENV });
const world = await buildWorld(market);

const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await openApp(
  await browser.newContext(PHONE),
  market.url,
  world.freelancer,
  `jobs/${world.job.id}/propose`,
);
const phone = withChat(phoneOn(page));
await phone.fill({ 'Cover letter': TYPED.coverLetter });
await page.goto(`${market.url}/app/messages/${world.conversation.id}`);
await phone.inView(world.message.body);
await phone.setOffline(true);
await phone.say(TYPED.unsent);
await phone.composer.fill(TYPED.draft);
await phone.ticks(TYPED.unsent, 'Sending').waitFor();
const storage = await page.evaluate(() => ({ ...globalThis.localStorage }));
await browser.close();

const saved = {
  at: Date.now(),
  world: JSON.parse(JSON.stringify(world, (key, value) => (key === 'socket' ? undefined : value))),
  answers: await readEverything(market.url, world),
  storage,
  typed: TYPED,
};
const { stderr } = await command({ ...market.env, ...RELEASE_ENV }, 'backup', folder);
await market.close();
if (stderr) throw new Error(stderr);

writeFileSync(join(folder, 'saved.json.gz'), gzipSync(JSON.stringify(saved)));
writeFileSync(`${sqliteFile(folder)}.gz`, gzipSync(readFileSync(sqliteFile(folder))));
rmSync(sqliteFile(folder));
