#!/usr/bin/env node
import { loadConfig } from '../config.js';
import { startServer } from '../server.js';

try {
  const config = loadConfig(process.env);
  const server = await startServer(config);
  console.log(`Freelancer Client Work is at http://${config.host}:${server.port}/`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
