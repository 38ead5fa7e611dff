import * as z from 'zod/mini';

/** The id and time for something new. Callers pass it in, which keeps these rules pure. */
export type Stamp = { id: string; now: Date };

export const instantSchema = z.iso.datetime();

/** What every stored record of a list has. A restore keeps the copy that was updated last. */
export const recordFields = {
  id: z.string().check(z.minLength(1)),
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

export type StoredRecord = { id: string; createdAt: string; updatedAt: string };

export function newRecord({ id, now }: Stamp): StoredRecord {
  return { id, createdAt: now.toISOString(), updatedAt: now.toISOString() };
}
