import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Bulkhead } from './Bulkhead';
import type { KeyboardFrameProps } from './KeyboardFrame';

// The browser makes room for its own keyboard. The page takes focus so that keys can scroll one with no controls,
// and its scroll padding leaves room under a focused field for the field's message. As flex boxes, these two would
// lay out the whole page again for a change to one line.
export function KeyboardFrame({ scrollRef, footer, children }: KeyboardFrameProps): ReactElement {
  return (
    <>
      <Bulkhead className="flex-1">
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="!block scroll-pb-12"
          contentContainerClassName="!block"
        >
          {children}
        </ScrollView>
      </Bulkhead>
      {footer}
    </>
  );
}
