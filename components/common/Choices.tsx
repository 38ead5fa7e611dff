import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReadOnly } from './Form';
import { GlyphSquare, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

export type Choice<Value> = { value: Value; label: string };

type Props<Value, Extra = unknown> = {
  label: string;
  choices: readonly (Choice<Value> & Extra)[];
  value: Value;
  onChange: (value: Value) => void;
};

/** `tabs` when it switches what the screen shows, and not an answer in a form. */
export function Segments<Value>({
  label,
  choices,
  value,
  onChange,
  tabs,
}: Props<Value> & { tabs?: boolean }): ReactElement {
  const isReadOnly = useReadOnly();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-12 bg-inset p-1"
    >
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Tap
            key={choice.label}
            {...(tabs ? { role: 'tab', 'aria-selected': isOn } : { role: 'radio', 'aria-checked': isOn })}
            aria-label={choice.label}
            disabled={isReadOnly}
            onPress={() => onChange(choice.value)}
            className={`min-h-11 grow items-center justify-center rounded-10 px-1.5 ${isOn ? 'bg-accent' : 'bg-transparent'}`}
          >
            <Txt look="field" ink={isOn ? 'card' : 'slate'} className="text-center">
              {choice.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

export function Chips<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1">
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Tap
            key={choice.label}
            role="radio"
            aria-checked={isOn}
            aria-label={choice.label}
            onPress={() => onChange(choice.value)}
            className="min-h-11 min-w-11 justify-center"
          >
            <View
              className={`items-center rounded-20 border px-2 py-2 ${isOn ? 'border-accent bg-accent' : 'border-rule bg-card'}`}
            >
              <Txt look="tag" ink={isOn ? 'card' : 'slate'}>
                {choice.label}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

export function OptionCards<Value>(props: Props<Value, { icon: GlyphName; detail: string }>): ReactElement {
  const { label, choices, value, onChange } = props;
  const isReadOnly = useReadOnly();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Tap
            key={choice.label}
            role="radio"
            aria-checked={isOn}
            aria-label={choice.label}
            disabled={isReadOnly}
            onPress={() => onChange(choice.value)}
            className={`min-w-[220px] shrink grow basis-2/5 flex-row items-center gap-3 rounded-14 border-[1.5px] p-2 ${isOn ? 'border-accent bg-tint' : 'border-rule bg-card'}`}
          >
            <GlyphSquare name={isOn ? 'checkmark-circle' : choice.icon} size={42} tone={isOn ? 'accent' : 'plain'} />
            <View className="flex-1">
              <Txt look="option">{choice.label}</Txt>
              <Txt look="small" ink="slate">
                {choice.detail}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
