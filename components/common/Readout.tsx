import type { ReactElement } from 'react';
import { Txt, type Ink, type Look } from './Txt';

export type ReadoutProps = {
  text: string;
  look: Look;
  ink?: Ink;
  className?: string;
  testID?: string;
  /** Asks for more room once the text is very long, for a place that can wrap to give it. */
  spreads?: boolean;
};

/** One line that changes with each key. It shrinks to fit its place, so that nothing around it moves. */
export function Readout({ text, spreads: _, ...rest }: ReadoutProps): ReactElement {
  return (
    <Txt numberOfLines={1} adjustsFontSizeToFit {...rest}>
      {text}
    </Txt>
  );
}
