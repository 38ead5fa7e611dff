import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '@/constants/tokens';
import { Captioned } from './Captioned';
import { CARD_FRAME } from './Card';
import { Glyph, GlyphSquare, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import type { Tone } from './tones';
import { Txt } from './Txt';

export type RowProps = { icon: GlyphName; tone?: Tone; title: string; detail?: string; children?: ReactNode };

/** An icon square, a title over a detail, and whatever trails them. */
export function Row({ icon, tone, title, detail, children }: RowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <GlyphSquare name={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <Captioned look="label" title={title} detail={detail} />
        {children}
      </View>
    </View>
  );
}

/** A card that is one row and leads somewhere. */
export function LinkCard({ onPress, ...row }: RowProps & { onPress: () => unknown }): ReactElement {
  return (
    <Tap onPress={onPress} className={`flex-row items-center gap-2 p-4 ${CARD_FRAME}`} style={CARD_SHADOW}>
      <View className="flex-1">
        <Row {...row} />
      </View>
      <Glyph name="chevron-forward" size={18} ink="muted" />
    </Tap>
  );
}

/** One ruled line of a card: a name over a detail, and a value at the right. */
export function RuledLine({ name, detail, value }: { name: string; detail?: string; value?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 border-t border-inset py-2.5">
      <Captioned look="field" title={name} detail={detail} />
      {value ? <Txt look="field">{value}</Txt> : null}
    </View>
  );
}
