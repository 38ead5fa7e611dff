import { restorePlan, type Holdings } from '@/domain/backup';
import { flushDraft } from './draft';
import { customProducts, estimates, helpRequests, numberLedger, orders, savedProfile } from './records';

export function currentHoldings(): Holdings {
  flushDraft();
  return {
    profile: savedProfile.get(),
    ledger: numberLedger.get() ?? {},
    estimates: estimates.all(),
    orders: orders.all(),
    customProducts: customProducts.all(),
    helpRequests: helpRequests.all(),
  };
}

/**
 * Merges a checked backup into the device, and answers what it wrote. Rejects at the first failed
 * write. Each record stands alone, so restoring again after a failure or a kill finishes the job.
 */
export async function restoreHoldings(backed: Holdings): Promise<ReturnType<typeof restorePlan>> {
  const plan = restorePlan(currentHoldings(), backed);
  const started = (await numberLedger.put(plan.ledger)) && (!plan.profile || (await savedProfile.put(plan.profile)));
  if (!started) throw new Error('The device refused a write');
  await customProducts.storeAll(plan.customProducts);
  await estimates.storeAll(plan.estimates);
  await orders.storeAll(plan.orders);
  await helpRequests.storeAll(plan.helpRequests);
  return plan;
}
