import { mkdirSync } from 'node:fs';
import Database from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import type { Folders } from '../folders';

export type Db = BetterSQLite3Database & { $client: Database.Database };

export function openDatabase(folders: Folders): Db {
  // Only the owner may read the folder: the database holds the key that signs the console's cookies.
  mkdirSync(folders.photos, { recursive: true, mode: 0o700 });
  const sqlite = new Database(folders.database);
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode, anything less can lose a confirmed save to a power cut.
  sqlite.pragma('synchronous = FULL');
  const db = drizzle(sqlite);
  migrate(db, { migrationsFolder: folders.migrations });
  return db;
}
