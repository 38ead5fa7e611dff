import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SHAPE_RULES, measureSection, measuredTotal } from '@/domain/estimate/measure';
import { MOST_ENTRIES, SHAPES, type MeasuredSection } from '@/domain/estimate/schema';
import { isReadOnly } from '@/domain/estimate/status';
import { showArea } from '@/domain/units';
import { editDraft } from '@/hooks/editDraft';
import { newSection } from '@/hooks/newSection';
import { useDraft } from '@/hooks/useDraft';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Segments } from '../common/Choices';
import { Field, FieldLabel } from '../common/Field';
import { Form, useForm } from '../common/Form';
import { ProblemText } from '../common/ProblemText';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';

const SHAPE_CHOICES = SHAPES.map((value) => ({ value, label: SHAPE_RULES[value].label }));
const EFFECTS = [
  { value: false, label: 'Add' },
  { value: true, label: 'Cut out' },
];
const PART_SUFFIXES = { Feet: 'ft', Inches: 'in', Count: undefined };

type SectionProps = { section: MeasuredSection; position: number; onChange: (section?: MeasuredSection) => void };

function SectionCard({ section, position, onChange }: SectionProps): ReactElement {
  const { area, problems } = measureSection(section);
  const { id, sizes } = section;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Txt look="label" level={2} className="flex-1">{`Section ${position}`}</Txt>
        <Txt look="amount">{area ? `${section.cutOut ? '−' : ''}${showArea(area)}` : '—'}</Txt>
        <IconButton
          label={`Remove section ${position}`}
          icon="trash-outline"
          kind="destructive"
          onPress={() => onChange()}
        />
      </View>
      <Field
        name={`${id}name`}
        label="Section name"
        unlabelled
        placeholder="Name, such as Patio"
        value={section.name}
        problem={problems.name}
        onChange={(name) => onChange({ ...section, name })}
      />
      <Segments
        label="Shape"
        choices={SHAPE_CHOICES}
        value={section.shape}
        onChange={(shape) => onChange({ ...section, shape })}
      />
      {SHAPE_RULES[section.shape].dimensions.map(({ name, label, parts }) => (
        <View key={section.shape + name} className="gap-1.5">
          <FieldLabel label={label} />
          <View className="flex-row gap-2">
            {parts.map((part) => (
              <Field
                key={part}
                name={id + name + part}
                label={part === 'Count' ? label : `${label} ${part.toLowerCase()}`}
                unlabelled
                keypad="decimal"
                suffix={PART_SUFFIXES[part]}
                className="flex-1"
                value={sizes[name + part] ?? ''}
                problem={problems[name + part]}
                onChange={(text) => onChange({ ...section, sizes: { ...sizes, [name + part]: text } })}
              />
            ))}
          </View>
        </View>
      ))}
      <Segments
        label="Effect"
        choices={EFFECTS}
        value={section.cutOut}
        onChange={(cutOut) => onChange({ ...section, cutOut })}
      />
    </Card>
  );
}

export function MeasureSheet({ onClose }: { onClose: () => void }): ReactElement {
  const handle = useForm();
  const isLocked = useDraft(isReadOnly);
  const stored = useDraft((estimate) => estimate.sections);
  // The first section is only offered until something is typed in it, so looking changes nothing.
  const [offer] = useState(() => [newSection()]);
  const sections = stored.length > 0 ? stored : offer;
  const { value: total, problem } = measuredTotal(sections);
  const replace = (id: string, changed?: MeasuredSection): void =>
    editDraft({ sections: sections.flatMap((section) => (section.id === id ? (changed ?? []) : section)) });

  function apply(close: () => void): void {
    const problems = sections.flatMap((section) =>
      Object.entries(measureSection(section).problems).map(([field, text]) => [section.id + field, text]),
    );
    if (!handle.passes(Object.fromEntries(problems)) || !total) return;
    editDraft({ area: total.toFixed() });
    close();
  }

  const footer = (close: () => void): ReactElement => (
    <>
      {problem && <ProblemText problem={problem} />}
      <Button
        label={total ? `Use ${showArea(total)}` : 'Use this area'}
        disabled={isLocked}
        onPress={() => apply(close)}
      />
    </>
  );
  const isFull = sections.length >= MOST_ENTRIES;
  return (
    <Sheet tall title="Measure" subtitle={`Total: ${total ? showArea(total) : '—'}`} onClose={onClose} footer={footer}>
      <Form handle={handle} readOnly={isLocked}>
        {sections.map((section, index) => (
          <SectionCard
            key={section.id}
            section={section}
            position={index + 1}
            onChange={(changed) => replace(section.id, changed)}
          />
        ))}
      </Form>
      <Button
        label={isFull ? `The limit is ${MOST_ENTRIES} sections` : 'Add section'}
        kind="secondary"
        icon="add"
        disabled={isFull || isLocked}
        onPress={() => editDraft({ sections: [...sections, newSection()] })}
      />
    </Sheet>
  );
}
