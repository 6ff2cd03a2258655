#!/usr/bin/env node
import { loadConfig } from '../config.js';
import { backup, restore } from './backup.js';
import { moveToPostgres } from './moveToPostgres.js';
import { printReports, printNewPassword } from './people.js';
import { serve } from './serve.js';

const COMMANDS = {
  serve: { run: serve, about: 'Serve the API and the web app (the default)' },
  backup: {
    run: backup,
    takes: '<folder>',
    about: 'Copy the database and files, even while serving',
  },
  restore: { run: restore, takes: '<folder>', about: 'Fill an empty marketplace from a backup' },
  'move-to-postgres': {
    run: moveToPostgres,
    about: "Copy DATA_DIR's SQLite database to DATABASE_URL",
  },
  'reset-password': {
    run: printNewPassword,
    takes: '<email>',
    about: 'Print a new password, and sign the account out',
  },
  reports: { run: printReports, about: 'List reported messages, newest first' },
};

const usageOf = (name) => [name, COMMANDS[name].takes].filter(Boolean).join(' ');

const HELP = `Usage: freelancer-client-work [command]

${Object.keys(COMMANDS)
  .map((name) => `  ${usageOf(name).padEnd(24)}${COMMANDS[name].about}`)
  .join('\n')}

Settings are environment variables:

  HOST, PORT              Where to listen (127.0.0.1, 4000)
  DATA_DIR                The SQLite database, uploads and signing secret (./data)
  DATABASE_URL            Use PostgreSQL, with JWT_SECRET set to 32 or more characters
  CURRENCY                The currency of new jobs (USD)
  STORAGE_MB              The files that one account may keep (10240)
  TRUST_PROXY             The addresses of your reverse proxies (loopback)
  RATE_LIMITS             on, or off for load tests (on)
  LOG_LEVEL               debug, info, warn, error or silent (info)`;

async function main([name = 'serve', ...args]) {
  if ([name, ...args].some((word) => ['--help', '-h'].includes(word))) return console.log(HELP);
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(`There is no command “${name}”. See --help.`);
  const { run, takes } = COMMANDS[name];
  if (args.length !== (takes ? 1 : 0))
    throw new Error(`Usage: freelancer-client-work ${usageOf(name)}`);
  // Everything written from here on is for its owner alone.
  process.umask(0o077);
  await run(loadConfig(process.env), ...args);
}

await main(process.argv.slice(2)).catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
