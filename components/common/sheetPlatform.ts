import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { InputComponent } from './Field';

cssInterop(BottomSheetTextInput, { className: 'style' });

export const SheetInput = BottomSheetTextInput as InputComponent;

/** Long enough for the sheet to slide away before it is removed. */
export const SHEET_EXIT_MS: number = 180;
