import { createHash } from 'node:crypto';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { accepted, refused, type Reading } from '../../domain/reading';
import { PHOTOS_PATH } from '../public/media';

export const PHOTO_LIMIT_MB = 10;
export const MEGABYTE = 1024 * 1024;

/** How each kind of file starts, in hex. The name and type that a browser sends prove nothing. */
const SIGNATURES = { jpg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };
const STORED_PHOTO = new RegExp(`^${PHOTOS_PATH}[\\da-f]{32}\\.\\w+$`);

export type PhotoFiles = {
  /** Stores an upload and gives its path on this server. */
  store(upload: File): Promise<Reading<string>>;
  has(url: string): boolean;
  discard(url: string): void;
};

export function photoFiles(folder: string): PhotoFiles {
  const fileOf = (url: string): string => join(folder, basename(url));
  const has = (url: string): boolean => STORED_PHOTO.test(url) && existsSync(fileOf(url));

  async function store(upload: File): Promise<Reading<string>> {
    if (upload.size > PHOTO_LIMIT_MB * MEGABYTE) return refused(`Too large: the limit is ${PHOTO_LIMIT_MB} MB`);
    const bytes = Buffer.from(await upload.arrayBuffer());
    const [extension] = Object.entries(SIGNATURES).find(([, start]) => start.test(bytes.toString('hex', 0, 12))) ?? [];
    if (!extension) return refused('Must be a JPEG, PNG or WebP picture');

    // Named by content, so an address never changes its picture and can be cached for good.
    const url = `${PHOTOS_PATH}${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.${extension}`;
    const partial = join(folder, '.incoming');
    writeFileSync(partial, bytes, { flush: true });
    renameSync(partial, fileOf(url));
    return accepted(url);
  }

  return { store, has, discard: (url) => has(url) && rmSync(fileOf(url)) };
}
