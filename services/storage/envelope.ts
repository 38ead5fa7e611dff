import type * as z from 'zod/mini';

const FORMAT_VERSION = 1;

export type Unreadable = 'damaged' | 'newer';

/** What a key holds: a value, something that cannot be read, or neither. */
export type Opened<T> = { value?: T; unreadable?: Unreadable };

export function seal(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

export function unseal<T>(text: string | null, schema: z.ZodMiniType<T>): Opened<T> {
  if (text === null) return {};
  try {
    const { version, value } = JSON.parse(text) as { version: number; value: unknown };
    if (version === FORMAT_VERSION) return { value: schema.parse(value) };
    return { unreadable: version > FORMAT_VERSION ? 'newer' : 'damaged' };
  } catch {
    return { unreadable: 'damaged' };
  }
}
