import deburr from 'lodash/deburr';

/** A name that every file system and mail app takes: "Estimate 12/B" becomes "Estimate-12-B.pdf". */
export function safeFileName(stem: string, extension: string): string {
  const safe = deburr(stem).replace(/[^A-Za-z0-9_]+/g, '-');
  return `${safe.slice(0, 80).replace(/-$/, '')}.${extension}`;
}
