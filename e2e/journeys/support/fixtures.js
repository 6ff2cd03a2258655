import { test as base, expect } from '@playwright/test';
import { startMarketplace } from '../../../server/test/support/marketplace.js';
import { openApp, PHONE } from './browser.js';
import { phoneOn } from './phone.js';

export { expect };

export const test = base.extend({
  /** Options for the server: `test.use({ marketOptions: { env: { RATE_LIMITS: 'on' } } })`. */
  marketOptions: [{}, { option: true }],

  /** A real server with an empty marketplace, for this test alone. */
  async market({ marketOptions }, use) {
    const market = await startMarketplace(marketOptions);
    await use(market);
    await market.close();
  },

  /** `open(person, path, contextOptions)` gives a new phone. An uncaught error on it fails the test. */
  async open({ browser, market }, use) {
    const contexts = [];
    const errors = [];
    await use(async (person, path, options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context.on('weberror', (error) => errors.push(error.error().stack)));
      return phoneOn(await openApp(context, market.url, person, path));
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
