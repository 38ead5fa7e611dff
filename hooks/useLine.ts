import { linesChanged } from '@/domain/estimate/lines';
import type { Line } from '@/domain/estimate/schema';
import { workedLineOf, type TakeoffLine } from '@/domain/estimate/takeoff';
import { editDraft } from './editDraft';
import { openDraft, useDraft } from './useDraft';

export function editLine(productId: string, change: Partial<Line>): void {
  editDraft({ lines: linesChanged(openDraft().lines, productId, change) });
}

/** One part of a line. Whatever shows a removed line is gone before it could draw the gap. */
export function useLine<Part>(productId: string, pick: (worked: TakeoffLine) => Part): Part {
  return useDraft((estimate) => {
    const worked = workedLineOf(estimate, productId);
    return worked && pick(worked);
  }) as Part;
}
