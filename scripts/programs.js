import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const onPath = (name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name));

/** The path of Chromium or Chrome, or undefined. The headless shell needs a third less CPU. */
export const findBrowser = () =>
  [
    process.env.CHROME_PATH ?? [],
    onPath('chromium-headless-shell'),
    ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'].flatMap(onPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  ]
    .flat()
    .find(existsSync);

const versionsIn = (parent) =>
  existsSync(parent)
    ? readdirSync(parent)
        .sort((a, b) => b - a)
        .map((version) => join(parent, version, 'bin/initdb'))
    : [];

/** The folder of PostgreSQL's own programs, or undefined. Debian keeps them off the PATH. */
export function findPostgres() {
  const initdb = [...versionsIn('/usr/lib/postgresql'), ...onPath('initdb')].find(existsSync);
  return initdb && dirname(realpathSync(initdb));
}
