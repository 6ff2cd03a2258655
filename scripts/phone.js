// Opens the server to the local network, beside Expo's dev server and its QR code.
import { expo } from './expo.js';
import { run } from './run.js';

const PORT = process.env.PORT || '4000';
const server = run(process.execPath, ['server/src/cli/index.js'], {
  env: { HOST: '0.0.0.0', PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const bundler = expo(['start', '--go', ...process.argv.slice(2)], {
  env: { EXPO_PUBLIC_API_PORT: PORT },
});

const stop = () => [server, bundler].forEach(({ child }) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);

// Each has already said what went wrong.
await Promise.race([server, bundler]).catch(() => (process.exitCode = 1));
stop();
