import { networkInterfaces } from 'node:os';
import { startServer } from '../server.js';

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Set PORT to another.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to another.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
};

function addresses(host) {
  if (host !== '0.0.0.0' && host !== '::') return [host.includes(':') ? `[${host}]` : host];
  const all = Object.values(networkInterfaces()).flat();
  return all.filter(({ family }) => family === 'IPv4').map(({ address }) => address);
}

export async function serve(config) {
  const server = await startServer(config).catch((error) => {
    const problem = error.syscall === 'listen' && LISTEN_PROBLEMS[error.code];
    throw problem ? new Error(problem(config)) : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);

  const urls = addresses(config.host).map((address) => `http://${address}:${server.port}`);
  const lines = [`Open ${urls.join(' or ')} in a browser. The API reference is at /docs.`];
  if (process.env.npm_lifecycle_event === 'start') {
    lines.push(
      'To use it on a phone, stop this, run "npm run phone" and scan the code with Expo Go.',
    );
  }
  console.log(lines.join('\n'));
}
