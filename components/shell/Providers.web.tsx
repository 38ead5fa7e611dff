import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

// A browser needs neither of the phone's providers, which would put the animation libraries ahead of Home.
export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="main" className="flex-1">
      {children}
    </View>
  );
}
