import { TextInput } from 'react-native';
import type { InputComponent } from './Field';

// The sheet library's own input throws on blur in a browser.
export const SheetInput: InputComponent = TextInput;

// A leaving sheet would still hold the focus, and swallow what is typed next.
export const SHEET_EXIT_MS: number = 0;
