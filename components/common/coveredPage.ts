/** Hides the page behind an overlay from screen readers. A phone's own modal already does. */
export function useCoveredPage(): void {}
