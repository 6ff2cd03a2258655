import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE = 20_000;

/** Repeats `check` until it stops throwing, and gives its result. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(10);
    }
  }
}

/** Asserts that a `call` is refused with this status, and gives the error. */
export async function refused(call, status, message) {
  const answer = await call;
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  if (message) assert.match(answer.body.message, message);
  return answer.body;
}

/** The items of every page of the list at `path`, which has a query string. */
export async function allPages(person, path) {
  let list = await person.get(path);
  const items = [...list.items];
  while (list.nextCursor) {
    list = await person.get(`${path}&cursor=${list.nextCursor}`);
    items.push(...list.items);
  }
  return items;
}
