const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  const { child, DATA_DIR } = globalThis.marketplace;
  child.kill();
  await once(child, 'exit');
  rmSync(DATA_DIR, { recursive: true });
};
