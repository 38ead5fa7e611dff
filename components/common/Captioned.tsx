import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt, type Ink, type Look } from './Txt';

type Props = { look: Look; ink?: Ink; title: string; detail?: string; children?: ReactNode };

/** A title over its detail, taking the room that a row has left. Its children stand at the end of the title's line. */
export function Captioned({ look, ink, title, detail, children }: Props): ReactElement {
  return (
    <View className="shrink grow basis-[6rem] gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Txt look={look} ink={ink} className="min-w-0 shrink grow basis-[5.5rem]">
          {title}
        </Txt>
        {children}
      </View>
      {detail ? (
        <Txt look="detail" ink="slate">
          {detail}
        </Txt>
      ) : null}
    </View>
  );
}
