import { cpSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import type { Folders } from '../folders';
import type { Db } from './open';

/** Copies a data folder, in use or not, to a new one that the server can start from. */
export async function backUp(db: Db, from: Folders, to: Folders): Promise<void> {
  if (existsSync(to.data) && readdirSync(to.data).length > 0) {
    throw new Error(`${to.data} is not empty. Give the name of a new folder.`);
  }
  mkdirSync(to.data, { recursive: true, mode: 0o700 });
  await db.$client.backup(to.database);
  // A photo is stored before its record, so copying them second gets every one that the copy names.
  cpSync(from.photos, to.photos, { recursive: true });
}
