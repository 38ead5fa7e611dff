import type { MeasuredSection } from '@/domain/estimate/schema';
import { newId } from '@/services/device/stamp';

export function newSection(): MeasuredSection {
  return { id: newId(), name: '', shape: 'rectangle', cutOut: false, sizes: {} };
}
