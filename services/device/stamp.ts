import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import type { Stamp } from '@/domain/stamp';

// Not randomUUID, which browsers withhold from a page served over plain http on a local network.
export function newId(): string {
  return v4({ rng: () => getRandomValues(new Uint8Array(16)) });
}

export function newStamp(): Stamp {
  return { id: newId(), now: new Date() };
}
