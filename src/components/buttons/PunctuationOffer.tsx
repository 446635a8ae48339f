import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { type ButtonForm, withPlainPunctuation } from '../../model/buttonForm';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';

/** Only an offer: a command may hold such marks on purpose. */
export function PunctuationOffer({
  form,
}: {
  form: UseFormReturn<ButtonForm>;
}): ReactNode {
  const command = useWatch({ control: form.control, name: 'command' });
  const plain = withPlainPunctuation(command);
  if (plain === command) return null;
  return (
    <Note
      kind="advice"
      text="This has curly quotes, long dashes or special spaces, which a shell reads differently."
    >
      <Button
        label="Fix"
        onPress={() => form.setValue('command', plain, { shouldDirty: true })}
      />
    </Note>
  );
}
