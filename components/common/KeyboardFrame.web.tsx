import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Bulkhead } from './Bulkhead';
import type { KeyboardFrameProps } from './KeyboardFrame';

// The browser makes room for its own keyboard. The page takes focus so that keys can scroll one with no controls.
export function KeyboardFrame({ scrollRef, footer, children }: KeyboardFrameProps): ReactElement {
  return (
    <>
      <Bulkhead className="flex-1">
        <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </Bulkhead>
      {footer}
    </>
  );
}
