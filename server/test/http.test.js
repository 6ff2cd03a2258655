import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ROUTES } from '../src/http/routes/index.js';
import { refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { JOB } from './support/samples.js';

const market = await startMarketplace();
after(market.close);
const client = await market.client();

const postText = (path, body) =>
  fetch(market.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' },
    body,
  });

test('health needs no sign-in', async () => {
  assert.equal((await market.nobody.call('GET', '/health')).status, 204);
});

test('the reference describes every route', async () => {
  const { paths } = await market.nobody.get('/docs/json');
  for (const { method, url, summary } of Object.values(ROUTES).flat()) {
    assert.equal(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary, summary);
  }
  assert.match(String(await market.nobody.get('/docs')), /swagger-ui/);
});

test('broken, oversized and misdirected requests get the usual error shape', async () => {
  assert.equal((await (await postText('/jobs', '{"title":')).json()).code, 'bad_request');
  const huge = { ...JOB, description: 'x'.repeat(300_000) };
  assert.equal((await refused(client.call('POST', '/jobs', huge), 413)).code, 'too_large');
  assert.equal((await refused(client.call('GET', '/nowhere'), 404)).code, 'not_found');
});

test('a query parameter that is empty counts as left out', async () => {
  const list = await client.get('/invitations?status=&jobId=&cursor=&limit=');
  assert.deepEqual(list, { items: [], nextCursor: null });
});

test('an action takes an empty body that is labelled as JSON', async () => {
  assert.equal((await postText('/auth/refresh', '')).status, 200);
});
