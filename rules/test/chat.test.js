import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canDeleteMessage, HOUR, messageBody, messagePreview, quoteOf } from '../src/index.js';

test('a body is kept as typed, and counted in code points after trimming', () => {
  const longest = ` ${'😀\n'.repeat(4999)}😀😀 `;
  assert.equal(messageBody.parse(longest), longest);
  assert.equal(messageBody.safeParse(`a${longest.trim()}`).success, false);
  for (const blank of [' \n', '', null, undefined]) assert.equal(messageBody.parse(blank), null);
});

test('only the sender can delete a confirmed message, once, within an hour', () => {
  const message = { seq: 1, senderId: 'me', deleted: false, sentAt: new Date(0).toISOString() };
  assert.equal(canDeleteMessage(message, 'me', HOUR), true);
  assert.equal(canDeleteMessage(message, 'me', HOUR + 1), false);
  assert.equal(canDeleteMessage(message, 'you', 0), false);
  assert.equal(canDeleteMessage({ ...message, seq: null }, 'me', 0), false);
  assert.equal(canDeleteMessage({ ...message, deleted: true }, 'me', 0), false);
});

test('a preview is the text on one line, else what the file is', () => {
  const photo = { mimeType: 'image/png', fileName: 'a.png' };
  const quote = { mimeType: 'application/pdf', fileName: '見積書 v2.pdf' };
  assert.equal(messagePreview({ body: ' Two\nlines ', attachment: photo }), 'Two lines');
  assert.equal(messagePreview({ attachment: photo }), 'Photo');
  assert.equal(messagePreview({ attachment: null, file: quote }), '見積書 v2.pdf');
  assert.equal(messagePreview({ deleted: true }), 'Message deleted');
  assert.equal(quoteOf({ body: 'gone', deleted: true }).excerpt, null);
});
