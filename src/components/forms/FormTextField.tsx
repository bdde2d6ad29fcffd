import type { ComponentType } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** `AmountField` for amounts. */
  as?: ComponentType<TextFieldProps>;
}

/** Binds a text field to a form whose schema is built from `domain/formSchemas`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  as: Component = TextField,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const getFieldErrorText = useFieldErrorText();
  return (
    <Component
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={getFieldErrorText(fieldState.error?.message)}
      {...props}
    />
  );
}
