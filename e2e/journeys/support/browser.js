import { findBrowser } from '../../../scripts/programs.js';

export const LAUNCH_OPTIONS = {
  executablePath: findBrowser(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  reducedMotion: 'reduce',
};

/** Opens `path` of the app in `context`, signed in as `person` if there is one. */
export async function openApp(context, url, person, path = '') {
  const page = await context.newPage();
  if (person) {
    await page.goto(`${url}/app/favicon.ico`);
    await page.evaluate(
      ([token, id]) => {
        sessionStorage.setItem('token', token);
        sessionStorage.setItem('lastUser', id);
      },
      [person.token, person.id],
    );
  }
  await page.goto(`${url}/app/${path}`);
  return page;
}
