export function watchOtherTabs(onWrite: (key: string, text: string | null) => void): void {
  window.addEventListener('storage', ({ key, newValue }) => key && onWrite(key, newValue));
}
