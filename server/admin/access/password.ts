import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import type { Db } from '../../db/open';
import { credentials, ONLY_ROW } from '../../db/tables';

/** One of OWASP's scrypt settings, chosen for its small memory: 16 MB a hash. */
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };

function hashOf(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // A pasted password often brings a space with it, and keyboards compose accents in two ways.
    const text = password.trim().normalize('NFKC');
    scrypt(text, salt, 32, SCRYPT_COST, (error, hash) => (error ? reject(error) : resolve(hash)));
  });
}

/** Read on every use, so that a reset from the command line takes hold in a running server. */
export function storedCredentials(db: Db): typeof credentials.$inferSelect | undefined {
  return db.select().from(credentials).get();
}

export async function isPassword(db: Db, typed: string): Promise<boolean> {
  const stored = storedCredentials(db);
  return !!stored && timingSafeEqual(await hashOf(typed, stored.salt), Buffer.from(stored.passwordHash, 'hex'));
}

/** The new cookie secret signs everyone out. */
async function setPassword(db: Db, password: string): Promise<void> {
  const salt = randomBytes(16).toString('hex');
  const passwordHash = (await hashOf(password, salt)).toString('hex');
  const row = { id: ONLY_ROW, salt, passwordHash, cookieSecret: randomBytes(32).toString('hex') };
  db.insert(credentials).values(row).onConflictDoUpdate({ target: credentials.id, set: row }).run();
}

/** Sets a random password and prints it, for the only time. */
export async function issuePassword(db: Db): Promise<void> {
  const password = randomBytes(12)
    .toString('hex')
    .replace(/.{6}(?!$)/g, '$&-');
  await setPassword(db, password);
  console.log(`Console password: ${password}\nIt is shown only this once. Keep it somewhere safe.\n`);
}

/** Leaves the database holding the chosen password, or else its earlier one, or else a new one. */
export async function settlePassword(db: Db, chosen: string | undefined): Promise<void> {
  if (chosen) {
    if (!(await isPassword(db, chosen))) await setPassword(db, chosen);
  } else if (!storedCredentials(db)) {
    await issuePassword(db);
  }
}
