import type { CSSProperties, ReactElement } from 'react';
import type { ReadoutProps } from './Readout';
import { lettering } from './Txt';

/** Figures from a million dollars up are wider than this. */
const USUAL_EMS = 7;

/** The text's width at most, going by Inter's heaviest tabular set. */
function emsOf(text: string): number {
  const thin = text.replace(/[^ ,.]/g, '').length;
  return (text.length - thin) * 0.66 + thin * 0.3 + (text.endsWith('%') ? 0.4 : 0);
}

// Plain elements, because this is the path from key to figure. The middle one is laid out apart from the page.
export function Readout({ text, look, ink = 'title', className = '', testID, spreads }: ReadoutProps): ReactElement {
  const set = lettering(look, ink);
  const ems = emsOf(text);
  return (
    <div
      className={`${set.className} ${className}`}
      style={{ ...(set.style as CSSProperties), minWidth: spreads && ems > USUAL_EMS ? `${ems * 0.75}rem` : 0 }}
    >
      <div className="h-[1lh] whitespace-nowrap [contain:size_layout] [container-type:inline-size]">
        <span data-testid={testID} style={{ fontSize: `min(1em, 100cqw / ${ems})` }}>
          {text}
        </span>
      </div>
    </div>
  );
}
