import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

export function isRepeatTap({ nativeEvent }: GestureResponderEvent): boolean {
  return (nativeEvent as unknown as UIEvent).detail > 1;
}

export function tick(): void {}

// react-native-web gives the space bar only to buttons.
export function spaceBarProps(choose: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      choose();
    },
  };
}
