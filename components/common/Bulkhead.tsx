import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/**
 * A box that takes its size from `className` and never from what is in it. A browser then lays out a change inside
 * it without going through the page around it, provided that the contained box is not itself a flex item.
 */
export function Bulkhead({ className, children }: { className: string; children: ReactNode }): ReactElement {
  return (
    <View className={className}>
      <View className="grow web:absolute web:inset-0 web:[contain:size_layout]">{children}</View>
    </View>
  );
}
