import { expect } from '@playwright/test';

/** Sends `count` numbered messages through the API, and gives them. */
export const sayMany = (person, count, words = 'Note') =>
  Promise.all(Array.from({ length: count }, (_, i) => person.say(`${words} ${i + 1}.`)));

function readBubbles(list, inView) {
  const frame = list.getBoundingClientRect();
  return [...list.querySelectorAll('[data-testid=bubble]')]
    .map((bubble) => ({ box: bubble.getBoundingClientRect(), text: bubble.innerText }))
    .filter(({ box }) => !inView || (box.top >= frame.top && box.bottom <= frame.bottom))
    .sort((a, b) => a.box.top - b.box.top)
    .map(({ text }) => text.split('\n')[0]);
}

/** A phone, with the words for what it shows of a conversation. */
export function withChat(phone) {
  const { page } = phone;
  const timeline = page.getByTestId('timeline').filter({ visible: true });
  const bubble = (text) => timeline.getByTestId('bubble').filter({ hasText: text });
  const composer = phone.field('Message');

  return {
    ...phone,
    timeline,
    bubble,
    composer,
    /** The mark on your own message: Sending, Sent, Seen or Failed. */
    ticks: (text, name) => bubble(text).getByRole('img', { name, exact: true }),
    inView: (text) => expect(bubble(text)).toBeInViewport({ ratio: 0.9 }),
    topOf: async (text) => Math.round((await bubble(text).boundingBox()).y),

    /** The bubbles' words from top to bottom. Rows are reused, so the page's order is not this. */
    bubbles: ({ inView } = {}) => timeline.evaluate(readBubbles, inView),

    /** Scrolls up, page after page, until `text` is in view. */
    scrollToTop: (text) =>
      expect(async () => {
        await timeline.evaluate((list) => void (list.scrollTop = 0));
        await expect(bubble(text)).toBeInViewport({ timeout: 1000 });
        expect(await timeline.evaluate((list) => list.scrollTop)).toBe(0);
      }).toPass(),

    scrollBy: (distance) =>
      timeline.evaluate((list, top) => void (list.scrollTop += top), distance),

    async say(text) {
      await composer.fill(text);
      await phone.tap('Send');
      await expect(composer).toHaveValue('');
    },

    /** Picks `action` from the menu of the message that starts with `text`. */
    async choose(text, action) {
      await page.getByRole('button', { name: new RegExp(`^Options for .*?: ${text}`) }).click();
      await phone.dialog().getByRole('button', { name: action, exact: true }).click();
    },

    setInFront: (inFront) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        inFront ? 'visible' : 'hidden',
      ),
  };
}

/** Opens a conversation on a new phone, by its address. */
export async function openChat(open, person, id, options) {
  const phone = withChat(await open(person, `messages/${id}`, options));
  await expect(phone.button('Conversation options')).toBeVisible();
  return phone;
}
