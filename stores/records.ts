import * as z from 'zod/mini';
import { create } from 'zustand';
import { customProductSchema } from '@/domain/catalog/offered';
import { searchTextOf } from '@/domain/estimate/archive';
import { ledgerSchema } from '@/domain/estimate/jobNumber';
import { estimateSchema } from '@/domain/estimate/schema';
import { helpRequestSchema } from '@/domain/helpRequest';
import { orderSchema } from '@/domain/order';
import { profileFormSchema, profileSchema } from '@/domain/profile';
import { createCollection } from './collection';
import { createSingle } from './single';

// Everything of the contractor's that the device holds, under its storage key.

export const savedProfile = createSingle('profile', profileSchema);
/** The profile form as typed, until it is saved. */
export const typedProfile = createSingle('profile-form', profileFormSchema);
/** The estimate that a customer is being shown. Stored, so that a reload cannot uncover the pricing. */
export const onShow = createSingle('on-show', z.string(), { followTabs: false });

export const numberLedger = createSingle('job-numbers', ledgerSchema);
export const estimates = createCollection('estimate', estimateSchema, searchTextOf);
export const orders = createCollection('order', orderSchema);
export const customProducts = createCollection('custom-product', customProductSchema);
export const helpRequests = createCollection('help-request', helpRequestSchema);

/** Orders outlive their estimate. This also finishes a delete that was cut short. */
export async function unlinkOrphanOrders(): Promise<void> {
  const held = new Set(estimates.all().map(({ id }) => id));
  const orphans = orders.all().filter(({ estimateId: id }) => id && !held.has(id) && !estimates.isUnreadable(id));
  await Promise.all(orphans.map((order) => orders.put({ ...order, estimateId: null })));
}

// Home needs only the first group, so the size of the archive has no bearing on the start.
const GROUPS = {
  essentials: [savedProfile, typedProfile, onShow],
  archive: [numberLedger, estimates, orders, customProducts, helpRequests],
};

export type RecordGroup = keyof typeof GROUPS;

export const useLoadState = create<Record<RecordGroup, 'waiting' | 'reading' | 'ready' | 'failed'>>(() => ({
  essentials: 'waiting',
  archive: 'waiting',
}));

export async function loadGroup(group: RecordGroup): Promise<void> {
  if (['reading', 'ready'].includes(useLoadState.getState()[group])) return;
  useLoadState.setState({ [group]: 'reading' });
  const results = await Promise.allSettled(GROUPS[group].map((records) => records.load()));
  const isRead = results.every(({ status }) => status === 'fulfilled');
  if (isRead && group === 'archive') await unlinkOrphanOrders();
  useLoadState.setState({ [group]: isRead ? 'ready' : 'failed' });
}
