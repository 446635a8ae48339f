import type { ReactNode } from 'react';
import {
  type Control,
  Controller,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Form extends FieldValues> extends Omit<
  FieldProps,
  'value' | 'error' | 'onBlur'
> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  /** The text is whole: it was pasted, or the user has moved on. */
  onSettled?: () => void;
}

export function FormField<Form extends FieldValues>({
  control,
  name,
  onSettled,
  ...rest
}: Props<Form>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          {...rest}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={text => {
            field.onChange(text);
            if (field.value === '' && text.length > 1) onSettled?.();
          }}
          onBlur={() => {
            onSettled?.();
            field.onBlur();
          }}
        />
      )}
    />
  );
}
