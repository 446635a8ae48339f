import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ButtonFields } from '../components/buttons/ButtonFields';
import { Button } from '../components/ui/Button';
import { ScrollBody, StackPage } from '../components/ui/Page';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useRecords, useStores } from '../hooks/useStores';
import {
  blankButtonForm,
  type ButtonForm,
  buttonFormSchema,
  toButtonForm,
} from '../model/buttonForm';
import { findButton, newId } from '../model/records';

type Props = StaticScreenProps<{
  buttonId?: string;
  start?: Partial<ButtonForm>;
}>;

export function ButtonEditorScreen({ route }: Props): ReactNode {
  const { buttonId, start } = route.params;
  const { buttons } = useStores();
  const records = useRecords(all => all);
  const saved = findButton(records, buttonId);
  const [id] = useState(() => buttonId ?? newId());
  const form = useForm({
    defaultValues: saved
      ? toButtonForm(saved)
      : { ...blankButtonForm(records), ...start },
    resolver: zodResolver(buttonFormSchema),
  });
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const save = form.handleSubmit(async values => {
    if ((saved && !isDirty) || (await buttons.save(id, values))) leave();
  });

  return (
    <StackPage
      title={saved ? 'Edit button' : 'New button'}
      action={
        <Button label="Save" look="primary" onPress={() => void save()} />
      }
    >
      <ScrollBody>
        <ButtonFields form={form} />
      </ScrollBody>
    </StackPage>
  );
}
