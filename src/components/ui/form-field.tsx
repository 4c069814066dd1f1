import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

type FormFieldProps<Input extends FieldValues, Output> = TextFieldProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A TextField bound to a react-hook-form field, with its validation error. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
