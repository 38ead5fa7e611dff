import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet needs its own input to keep clear of the keyboard. */
export const InputContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

/** The text of the field around an input. */
export const TypedContext = createContext('');
