/** The catalog server. A phone build must be told it; a browser got the app from it. */
export const CATALOG_URL: string = process.env.EXPO_PUBLIC_CATALOG_URL ?? globalThis.location?.origin ?? '';
