import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '@/constants/tokens';
import { Txt } from './Txt';

export const CARD_FRAME = 'rounded-16 border border-rule bg-card';

type Props = { title?: string; children: ReactNode; className?: string };

export function Card({ title, children, className = 'gap-3 p-4' }: Props): ReactElement {
  return (
    <View className={`${CARD_FRAME} ${className}`} style={CARD_SHADOW}>
      {title && (
        <Txt look="label" level={2}>
          {title}
        </Txt>
      )}
      {children}
    </View>
  );
}

/** A small uppercase line over a group of cards or rows. */
export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <Txt look="caps" ink="slate" level={2} className="px-1 pt-2">
      {children}
    </Txt>
  );
}
