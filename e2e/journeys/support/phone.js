import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const TOUCH_TARGET = 44;
const CONTROLS =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

function smallTargets([selector, least]) {
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** The texts that run off the side of the window, outside any row that scrolls sideways. */
function spilledTexts() {
  const scrolls = (box) =>
    box && (getComputedStyle(box).overflowX === 'auto' || scrolls(box.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter((text) => text.getBoundingClientRect().right > window.innerWidth && !scrolls(text))
    .map((text) => text.textContent);
}

/** One person's phone, in the words of what they see. Names match whole unless given as a RegExp. */
export function phoneOn(page, area = page) {
  const role = (kind) => (name) =>
    area.getByRole(kind, { name, exact: true }).filter({ visible: true });
  // Covered tabs stay in the page, hidden only from assistive technology.
  const onScreen = page.locator(':visible:not([aria-hidden=true] *)');
  // A banner comes and goes, and repeats the words of the row that it is about.
  const notToast = page.locator(':not([role=alert] > :only-child)');
  const phone = {
    page,
    /** A button of the screen. A toast is found with `alert`. */
    button: (name) => role('button')(name).and(notToast),
    radio: role('radio'),
    heading: role('heading'),
    tab: (title) => role('tab')(new RegExp(`^${title}`)),
    field: (label) =>
      area.getByLabel(label, { exact: true }).and(onScreen).and(page.locator('input, textarea')),
    /** Any text on screen that holds `text`. */
    text: (text) => area.getByText(text).and(onScreen),
    /** The same phone, looking only inside the group of that name. */
    within: (name) => phoneOn(page, role('group')(name)),
    dialog: () => page.getByRole('dialog').last(),
    /** A toast, a field's error or the Offline banner. */
    alert: (text) => page.getByRole('alert').filter({ hasText: text }),

    tap: (name) => phone.button(name).last().click(),
    sees: (text) => expect(phone.text(text).first()).toBeVisible(),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await phone.field(label).fill(value);
    },
    setOffline: (offline) => page.context().setOffline(offline),

    /** Checks that the screen is accessible and fits. With SHOTS set to a folder, saves its picture. */
    async inspect(name) {
      if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
      if (process.env.SHOTS)
        await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
      const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] }),
      );
      const problems = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(problems, `axe on ${name}`).toEqual([]);
      const small = await page.evaluate(smallTargets, [CONTROLS, TOUCH_TARGET]);
      expect.soft(small, `small touch targets on ${name}`).toEqual([]);
      expect.soft(await page.evaluate(spilledTexts), `spilled text on ${name}`).toEqual([]);
    },
  };
  return phone;
}
