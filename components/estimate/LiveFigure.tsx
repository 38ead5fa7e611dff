import type { ReactElement } from 'react';
import { figuresOf, moneyOrDash, type Figures } from '@/domain/estimate/figures';
import { useDraft } from '@/hooks/useDraft';
import { FigureStrip } from '../common/FigureStrip';
import { Txt, type Ink, type Look } from '../common/Txt';

type Props = { show: (figures: Figures) => string; look?: Look; ink?: Ink; testID?: string; className?: string };

/** One figure that follows the keys. It is its own component so that a keystroke redraws only text that changed. */
export function LiveFigure({ show, look = 'amount', ...rest }: Props): ReactElement {
  const text = useDraft((estimate) => show(figuresOf(estimate)));
  return (
    <Txt look={look} maxFontSizeMultiplier={look === 'hero' ? 1.5 : undefined} {...rest}>
      {text}
    </Txt>
  );
}

const COSTS = [
  ['material', 'Material'],
  ['labor', 'Labor'],
  ['cost', 'Total cost'],
] as const;

export function CostStrip(): ReactElement {
  return (
    <FigureStrip
      figures={COSTS.map(([name, label]) => ({
        label,
        value: <LiveFigure testID={`figure-${name}`} look="label" show={(figures) => moneyOrDash(figures[name])} />,
      }))}
    />
  );
}
