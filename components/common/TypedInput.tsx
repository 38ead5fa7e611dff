import { use, type ComponentProps, type ReactElement } from 'react';
import { InputContext, TypedContext, type InputComponent } from './inputContexts';

/** A field's input, showing the field's text. */
export function TypedInput(props: ComponentProps<InputComponent>): ReactElement {
  const host = use(InputContext);
  return <host.Input {...props} value={use(TypedContext)} />;
}
