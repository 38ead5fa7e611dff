#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { version } from '../package.json';
import { issuePassword } from './admin/access/password';
import { backUp } from './db/backup';
import { openDatabase, type Db } from './db/open';
import { foldersOf, type Folders } from './folders';
import { serveCatalog } from './serve';
import { readSettings } from './settings';

const HELP = `Serves the Concrete Overlay Estimator: the app, its catalog API and the admin console.

Usage:
  overlay-estimator                   Start the server
  overlay-estimator reset-password    Print a new console password, and sign everyone out
  overlay-estimator backup <folder>   Copy the data to a new folder, even while the server runs
  overlay-estimator --help            Show this text
  overlay-estimator --version         Show the version

Environment:
  PORT             Default 8080. With 0, any free port.
  HOST             Default 127.0.0.1, this computer only. With 0.0.0.0, phones on the network too.
  DATA_DIR         Holds the database and photos. Default ~/.overlay-estimator
  ADMIN_PASSWORD   The console's password. If unset, the first start makes one and prints it once.`;

// This file and its bundle, dist/cli.mjs, both sit one level below the package's root.
const PACKAGE_ROOT = fileURLToPath(new URL('..', import.meta.url));

/** A mistyped DATA_DIR must not get a fresh database and a report of success. */
async function withExistingData(folders: Folders, task: (db: Db) => Promise<void>): Promise<void> {
  if (!existsSync(folders.database)) throw new Error(`There is no database in ${folders.data}. Check DATA_DIR.`);
  const db = openDatabase(folders);
  await task(db).finally(() => db.$client.close());
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const settings = readSettings(process.env);
  const folders = foldersOf(PACKAGE_ROOT, settings.dataDir);
  const [command, target, ...extra] = positionals;

  if (command === undefined) return serveCatalog(settings, folders);
  if (command === 'reset-password' && target === undefined) {
    if (settings.adminPassword) throw new Error('ADMIN_PASSWORD is set. Change it and restart the server instead.');
    return withExistingData(folders, issuePassword);
  }
  if (command === 'backup' && target && extra.length === 0) {
    const copy = foldersOf(PACKAGE_ROOT, resolve(target));
    await withExistingData(folders, (db) => backUp(db, folders, copy));
    return console.log(`Backed up to ${copy.data}`);
  }
  throw new Error(`Cannot run "${positionals.join(' ')}". See overlay-estimator --help.`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const advice = error.code === 'EADDRINUSE' ? '. Set PORT to a free port.' : '';
  console.error(`overlay-estimator: ${error.message}${advice}`);
  process.exitCode = 1;
});
