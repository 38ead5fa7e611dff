import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { seal, unseal, type Opened } from './envelope';

// multiGet is quadratic in its keys, and each batch is also a slice of work between two chances to tap.
const BATCH = 100;

let lastWrite: Promise<unknown> = Promise.resolve();

function queued(write: () => Promise<void>): Promise<void> {
  const done = lastWrite.then(write);
  lastWrite = done.catch(() => undefined);
  return done;
}

/** Rejects when the device cannot be read, which is not the same as there being no record. */
export async function readRecord<T>(key: string, schema: z.ZodMiniType<T>): Promise<Opened<T>> {
  return unseal(await AsyncStorage.getItem(key), schema);
}

async function readBatch<T>(keys: string[], schema: z.ZodMiniType<T>): Promise<[string, Opened<T>][]> {
  try {
    return (await AsyncStorage.multiGet(keys)).map(([key, text]) => [key, unseal(text, schema)]);
  } catch {
    // One bad row fails the whole batch, so the others are read singly.
    const damaged: Opened<T> = { unreadable: 'damaged' };
    return Promise.all(keys.map(async (key) => [key, await readRecord(key, schema).catch(() => damaged)]));
  }
}

export async function readRecords<T>(
  prefix: string,
  schema: z.ZodMiniType<T>,
  each: (key: string, opened: Opened<T>) => void,
): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (let start = 0; start < keys.length; start += BATCH) {
    if (start > 0) await new Promise((resume) => setTimeout(resume));
    for (const [key, opened] of await readBatch(keys.slice(start, start + BATCH), schema)) each(key, opened);
  }
}

/** Writes land in the order asked. With `keepOld`, what the key holds is first copied to a key of its own. */
export function writeRecord(key: string, value: unknown, keepOld: boolean): Promise<void> {
  return queued(async () => {
    const old = keepOld ? await AsyncStorage.getItem(key) : null;
    if (old !== null) await AsyncStorage.setItem(`kept/${Date.now()}/${key}`, old);
    await AsyncStorage.setItem(key, seal(value));
  });
}

export function removeRecord(key: string): Promise<void> {
  return queued(() => AsyncStorage.removeItem(key));
}
