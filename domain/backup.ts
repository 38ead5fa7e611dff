import * as z from 'zod/mini';
import { customProductSchema } from './catalog/offered';
import { ledgerSchema, ledgerWith, numberKey, type Ledger } from './estimate/jobNumber';
import { estimateSchema, type Estimate } from './estimate/schema';
import { helpRequestSchema } from './helpRequest';
import { orderSchema, type Order } from './order';
import { profileSchema } from './profile';
import { accepted, refused, type Reading } from './reading';
import type { StoredRecord } from './stamp';

const APP = 'concrete-overlay-estimator';
const BACKUP_VERSION = 1;
const MOST_MEGABYTES = 50;

const holdingsSchema = z.object({
  profile: z.optional(profileSchema),
  ledger: ledgerSchema,
  estimates: z.array(estimateSchema),
  orders: z.array(orderSchema),
  customProducts: z.array(customProductSchema),
  helpRequests: z.array(helpRequestSchema),
});

const labelSchema = z.object({ app: z.literal(APP), version: z.int() });

/** Everything that the contractor has made. */
export type Holdings = z.infer<typeof holdingsSchema>;

export function backupText(holdings: Holdings, now: Date): string {
  return JSON.stringify({ app: APP, version: BACKUP_VERSION, savedAt: now.toISOString(), ...holdings });
}

export function backupSizeProblem(bytes: number): string | undefined {
  return bytes > MOST_MEGABYTES * 1024 * 1024 ? `The file is over the limit of ${MOST_MEGABYTES} MB.` : undefined;
}

export function readBackup(text: string): Reading<Holdings> {
  const foreign = refused<Holdings>('This file is not a backup from this app.');
  let content: unknown;
  try {
    content = JSON.parse(text.trim());
  } catch {
    return text.includes(APP) ? refused('The backup is damaged or cut short.') : foreign;
  }
  const label = labelSchema.safeParse(content).data;
  if (!label) return foreign;
  if (label.version > BACKUP_VERSION) return refused('The backup is from a newer version. Update the app first.');
  const { data, error } = holdingsSchema.safeParse(content);
  return data ? accepted(data) : refused(`The backup is damaged, at ${error.issues[0]?.path.join('.')}.`);
}

/** The backup's records that the device lacks, or holds an older copy of. */
function newerThan<T extends StoredRecord>(held: T[], backed: T[]): T[] {
  const updated = new Map(held.map((record) => [record.id, record.updatedAt]));
  const byId = new Map(backed.map((record) => [record.id, record]));
  return [...byId.values()].filter((record) => record.updatedAt > (updated.get(record.id) ?? ''));
}

/** Adds " (2)" to a number that another estimate has, so that both are kept and none is doubled. */
function withFreeNumbers(incoming: Estimate[], held: Estimate[]): { estimates: Estimate[]; renumbered: string[] } {
  const owners = new Map(held.map(({ jobNumber, id }) => [numberKey(jobNumber), id]));
  const renumbered: string[] = [];
  const estimates = incoming.map((estimate) => {
    let { jobNumber } = estimate;
    for (let copy = 2; (owners.get(numberKey(jobNumber)) ?? estimate.id) !== estimate.id; copy += 1) {
      jobNumber = `${estimate.jobNumber} (${copy})`;
    }
    owners.set(numberKey(jobNumber), estimate.id);
    if (jobNumber === estimate.jobNumber) return estimate;
    renumbered.push(jobNumber);
    return { ...estimate, jobNumber, jobNumberText: jobNumber };
  });
  return { estimates, renumbered };
}

/** An estimate that comes back takes back the orders that its deletion left unlinked. */
function ordersToWrite(held: Order[], backed: Order[]): Order[] {
  const newer = newerThan(held, backed);
  const links = new Map(backed.map(({ id, estimateId }) => [id, estimateId]));
  for (const { id } of newer) links.delete(id);
  const relinked = held.flatMap((order) => {
    const estimateId = links.get(order.id);
    return estimateId && !order.estimateId ? { ...order, estimateId } : [];
  });
  return [...newer, ...relinked];
}

function higherLedger(held: Ledger, backed: Holdings): Ledger {
  const highest = Object.entries(backed.ledger).map(([year, serial]) => `${year}-${serial}`);
  return ledgerWith(held, [...highest, ...backed.estimates.map((estimate) => estimate.jobNumber)]);
}

/** What a restore has to write. It merges by id and removes nothing. */
export function restorePlan(held: Holdings, backed: Holdings): Holdings & { renumbered: string[] } {
  const isNewerProfile = (backed.profile?.updatedAt ?? '') > (held.profile?.updatedAt ?? '');
  return {
    ...withFreeNumbers(newerThan(held.estimates, backed.estimates), held.estimates),
    profile: isNewerProfile ? backed.profile : undefined,
    ledger: higherLedger(held.ledger, backed),
    orders: ordersToWrite(held.orders, backed.orders),
    customProducts: newerThan(held.customProducts, backed.customProducts),
    helpRequests: newerThan(held.helpRequests, backed.helpRequests),
  };
}
