/** Reports what another copy of the app writes. A phone runs only one, so only the browser's twin has work. */
export function watchOtherTabs(_onWrite: (key: string, text: string | null) => void): void {}
