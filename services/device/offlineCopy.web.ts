export function keepOfflineCopy(): void {
  // Browsers offer service workers only over https and on localhost. Without one, the open tab still works offline.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
