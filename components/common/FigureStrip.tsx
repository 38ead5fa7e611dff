import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

/** Labelled values side by side. They stack when large figures or large text leave no room. */
export function FigureStrip({ figures }: { figures: { label: string; value: ReactNode }[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-px overflow-hidden rounded-12 bg-rule">
      {figures.map(({ label, value }) => (
        <View key={label} className="max-w-full grow bg-inset px-1 py-2 web:min-w-max web:basis-[5rem]">
          <Txt look="caps" ink="slate" className="text-center">
            {label}
          </Txt>
          {value}
        </View>
      ))}
    </View>
  );
}
