import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { LABEL_MAX } from '../../model/button';
import type { ButtonForm } from '../../model/buttonForm';
import { FormField } from '../ui/FormField';
import { ButtonOptions } from './ButtonOptions';
import { PunctuationOffer } from './PunctuationOffer';
import { TilePreview } from './TilePreview';

export function ButtonFields({
  form,
}: {
  form: UseFormReturn<ButtonForm>;
}): ReactNode {
  const { control } = form;
  return (
    <>
      <TilePreview control={control} />
      <FormField
        control={control}
        name="label"
        label="Label"
        limit={LABEL_MAX}
        placeholder="Restart bot"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('command')}
      />
      <FormField
        control={control}
        name="command"
        label="Command"
        kind="code"
        multiline
        placeholder="systemctl restart bot"
      />
      <PunctuationOffer form={form} />
      <FormField
        control={control}
        name="workingDir"
        label="Working directory"
        kind="code"
        placeholder="Home directory"
        hint="Such as ~/my app. No quotes are needed."
      />
      <ButtonOptions control={control} />
    </>
  );
}
