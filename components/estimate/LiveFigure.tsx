import type { ReactElement } from 'react';
import { figuresOf, type Figures } from '@/domain/estimate/figures';
import { moneyOrDash } from '@/domain/numbers';
import { useDraft } from '@/hooks/useDraft';
import { FigureStrip } from '../common/FigureStrip';
import { Readout, type ReadoutProps } from '../common/Readout';

type Show = (figures: Figures) => string;

/** One figure that follows the keys. It is its own component so that a keystroke redraws only text that changed. */
export function LiveFigure({ show, ...rest }: Omit<ReadoutProps, 'text'> & { show: Show }): ReactElement {
  return <Readout {...rest} text={useDraft((estimate) => show(figuresOf(estimate)))} />;
}

export function LiveStrip({ figures }: { figures: { label: string; show: Show; testID?: string }[] }): ReactElement {
  return (
    <FigureStrip
      figures={figures.map(({ label, ...figure }) => ({
        label,
        value: <LiveFigure {...figure} look="label" className="text-center" spreads />,
      }))}
    />
  );
}

const COSTS = (
  [
    ['material', 'Material'],
    ['labor', 'Labor'],
    ['cost', 'Total cost'],
  ] as const
).map(([name, label]) => ({ label, testID: `figure-${name}`, show: (figures: Figures) => moneyOrDash(figures[name]) }));

export function CostStrip(): ReactElement {
  return <LiveStrip figures={COSTS} />;
}
