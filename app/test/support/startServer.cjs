const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = async function startServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'marketplace-'));
  const child = spawn(process.execPath, [join(__dirname, '../../../server/src/cli/index.js')], {
    env: { DATA_DIR, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(child.stdout, 'data');
  child.stdout.pipe(process.stdout);
  [process.env.EXPO_PUBLIC_API_URL] = String(greeting).match(/http:\/\/[\d.:]+/);
  globalThis.marketplace = { child, DATA_DIR };
};
