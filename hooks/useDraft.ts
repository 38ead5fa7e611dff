import { useShallow } from 'zustand/react/shallow';
import type { Estimate } from '@/domain/estimate/schema';
import { useDraftStore } from '@/stores/draft';

/**
 * One part of the open estimate. The caller redraws only when that part changes, so pick a string,
 * a flag or a stored list. For use inside a screen that has opened the estimate.
 */
export function useDraft<Part>(pick: (estimate: Estimate) => Part): Part {
  // When the estimate is deleted, the screen unmounts its parts before any of them could draw the gap.
  return useDraftStore(({ estimate }) => estimate && pick(estimate)) as Part;
}

/** A list made from the open estimate. The caller redraws only when its items change. */
export function useDraftList<Item>(pick: (estimate: Estimate) => Item[]): Item[] {
  return useDraft(useShallow(pick));
}

/** The open estimate as it stands, for event handlers. */
export function openDraft(): Estimate {
  const { estimate } = useDraftStore.getState();
  if (!estimate) throw new Error('No estimate is open');
  return estimate;
}
