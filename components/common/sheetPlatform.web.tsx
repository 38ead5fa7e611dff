import type { ViewStyle } from 'react-native';

// The sheet library's own input throws on blur in a browser, so fields keep their usual one.
export { Fragment as SheetFields } from 'react';

// A leaving sheet would still hold the focus, and swallow what is typed next.
export const SHEET_EXIT_MS: number = 0;

// As flex boxes, the scrolling parts would lay out the whole sheet again for a change to one line.
export const SHEET_FLOW = { display: 'block' } as unknown as ViewStyle;
