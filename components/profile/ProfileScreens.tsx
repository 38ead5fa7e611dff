import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProfileForm } from '@/domain/profile';
import { useProfileForm } from '@/hooks/useProfileForm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Field, type FieldProps } from '../common/Field';
import { Form, useForm } from '../common/Form';
import { GlyphSquare } from '../common/Glyph';
import { Page } from '../common/Page';
import { PageHeader, goBack } from '../common/PageHeader';

function ProfileEditor({
  header,
  onSaved,
  onSkip,
}: {
  header: ReactElement;
  onSaved: () => void;
  onSkip?: () => void;
}): ReactElement {
  const { form, problems, hasUnsavedChanges, change, discard, save } = useProfileForm();
  const handle = useForm();
  const field = (name: keyof ProfileForm, label: string, extra: Partial<FieldProps> = {}): ReactElement => (
    <Field
      name={name}
      label={label}
      value={form[name]}
      problem={problems[name]}
      onChange={(text) => change(name, text)}
      {...extra}
    />
  );
  async function submit(): Promise<void> {
    if (handle.passes(problems) && (await save())) onSaved();
  }
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {onSkip && <Button label="Later" kind="plain" onPress={onSkip} />}
      {hasUnsavedChanges && <Button label="Discard changes" kind="plain" onPress={discard} />}
      <Button label="Save profile" className="grow" onPress={submit} />
    </View>
  );
  return (
    <Page header={header} footer={footer}>
      <Form handle={handle}>
        <Card title="Your company">
          {field('companyName', 'Company name', { keypad: 'name' })}
          {field('contactName', 'Contact name', { keypad: 'name' })}
          {field('phone', 'Phone', { keypad: 'phone' })}
          {field('email', 'Email', { keypad: 'email' })}
          {field('address', 'Address', { keypad: 'name' })}
          {field('license', 'License number', { keypad: 'code', optional: true })}
        </Card>
        <Card title="Estimates and orders">
          {field('disclaimer', 'Disclaimer', {
            keypad: 'long',
            hint: 'Ends every estimate. Change it to suit your work.',
          })}
          {field('validDays', 'Estimates are valid for', { keypad: 'whole', suffix: 'days' })}
          {field('distributorEmail', 'Distributor email', {
            keypad: 'email',
            optional: true,
            hint: 'Orders go here in place of the supplier.',
          })}
        </Card>
      </Form>
    </Page>
  );
}

export function WelcomeScreen({ onDone }: { onDone: () => void }): ReactElement {
  const header = (
    <PageHeader
      topLevel
      leading={<GlyphSquare name="layers" />}
      title="Welcome"
      subtitle="These details go on every email you send"
    />
  );
  return <ProfileEditor header={header} onSaved={onDone} onSkip={onDone} />;
}

export function ProfileScreen(): ReactElement {
  return (
    <ProfileEditor header={<PageHeader title="Profile" subtitle="Goes on every email you send" />} onSaved={goBack} />
  );
}
