import { useLayoutEffect } from 'react';

let overlays = 0;

function count(change: number): void {
  overlays += change;
  document.getElementById('root')!.ariaHidden = overlays > 0 ? 'true' : null;
}

export function useCoveredPage(): void {
  useLayoutEffect(() => {
    count(1);
    return () => count(-1);
  }, []);
}
