/** The address to open, if the link is https or on the catalog server itself. Nothing else opens. */
export function openableLink(link: string | null | undefined, catalogUrl: string): string | undefined {
  if (!link) return undefined;
  try {
    const url = new URL(link, catalogUrl);
    const ours = url.protocol === 'http:' && url.origin === new URL(catalogUrl).origin;
    return url.protocol === 'https:' || ours ? url.href : undefined;
  } catch {
    return undefined;
  }
}
