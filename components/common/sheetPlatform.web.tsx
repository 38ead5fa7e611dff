// The sheet library's own input throws on blur in a browser, so fields keep their usual one.
export { Fragment as SheetFields } from 'react';

// A leaving sheet would still hold the focus, and swallow what is typed next.
export const SHEET_EXIT_MS: number = 0;
