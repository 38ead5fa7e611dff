import { use, useImperativeHandle, useLayoutEffect, useReducer, useRef } from 'react';
import type { ComponentProps, ReactElement, Ref, RefObject } from 'react';
import { TextInput } from 'react-native';
import { TypedContext, type InputComponent } from './inputContexts';

/** Puts the field's text in the input when it came from elsewhere or, on a recheck, when a key was not taken. */
function Corrector({ input, ref }: { input: RefObject<TextInput | null>; ref: Ref<() => void> }): null {
  const text = use(TypedContext);
  const [checks, recheck] = useReducer((count: number) => count + 1, 0);
  useImperativeHandle(ref, () => recheck, []);
  useLayoutEffect(() => {
    const element = input.current as unknown as HTMLInputElement;
    if (element.value !== text) Object.assign(element, { value: text });
  }, [input, text, checks]);
  return null;
}

// The browser has already drawn what was typed. Handing it back as a prop would redraw the whole input on each key.
export function TypedInput({ ref, onChangeText, ...props }: ComponentProps<InputComponent>): ReactElement {
  const input = useRef<TextInput>(null);
  const recheck = useRef<() => void>(null);
  useImperativeHandle(ref, () => input.current!, []);
  function change(text: string): void {
    onChangeText?.(text);
    recheck.current?.();
  }
  return (
    <>
      <TextInput {...props} ref={input} onChangeText={change} />
      <Corrector input={input} ref={recheck} />
    </>
  );
}
