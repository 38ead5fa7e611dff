import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt, type Look } from './Txt';

type Props = { look: Look; title: string; detail?: string };

/** A title over its detail, taking the room that a row has left. It reads on cards and on tints alike. */
export function Captioned({ look, title, detail }: Props): ReactElement {
  return (
    <View className="shrink grow basis-[6rem] gap-0.5">
      <Txt look={look}>{title}</Txt>
      {detail ? (
        <Txt look="detail" ink="slate">
          {detail}
        </Txt>
      ) : null}
    </View>
  );
}
