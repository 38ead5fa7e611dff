import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { InputContext, type InputComponent } from './inputContexts';

cssInterop(BottomSheetTextInput, { className: 'style' });

const INPUT_HOST = { Input: BottomSheetTextInput as InputComponent };

/** Gives the fields inside it the sheet library's own input, which keeps clear of the keyboard. */
export function SheetFields({ children }: { children: ReactNode }): ReactElement {
  return <InputContext value={INPUT_HOST}>{children}</InputContext>;
}

/** Long enough for the sheet to slide away before it is removed. */
export const SHEET_EXIT_MS: number = 180;

export const SHEET_FLOW: ViewStyle = {};
