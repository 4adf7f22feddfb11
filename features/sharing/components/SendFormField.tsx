import type { FieldMetaProps } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/shared/components/TextField';

import type { SendForm } from '../hooks/useSendForm';

interface SendFormFieldProps extends TextFieldProps {
  form: SendForm;
  /** A Formik path, such as `entries.0.email`. */
  path: string;
}

export function SendFormField({ form, path, ...fieldProps }: SendFormFieldProps): ReactElement {
  const { value, touched, error } = form.getFieldMeta(path) as FieldMetaProps<string>;
  // Leaving an empty field, to pick a contact for example, is not yet a mistake.
  const isErrorVisible = touched && (value !== '' || form.submitCount > 0);
  return (
    <TextField
      autoCorrect={false}
      {...fieldProps}
      value={value}
      error={isErrorVisible ? error : undefined}
      onChangeText={(text) => void form.setFieldValue(path, text)}
      onBlur={() => void form.setFieldTouched(path)}
    />
  );
}
