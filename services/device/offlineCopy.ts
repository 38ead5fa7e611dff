/** Keeps the app itself on the device. A phone has it installed, so only the browser's twin has work. */
export function keepOfflineCopy(): void {}
