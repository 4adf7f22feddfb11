import { useField, useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/shared/components/TextField';

import { useSetAnswer } from '../hooks/useDraft';

interface AnswerFieldProps extends Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onBlur'> {
  /** The Formik path of the text, such as `destinations[0].name`. */
  path: string;
  /** Shows the error only after blur, for text that is invalid while half typed. */
  isErrorDeferred?: boolean;
}

/** A text field bound to one answer. It has no `maxLength`, which would cut pasted text silently. */
export function AnswerField(props: AnswerFieldProps): ReactElement {
  const [{ value }, { error, touched }, { setTouched }] = useField<string | null>(props.path);
  const { submitCount } = useFormikContext();
  const setAnswer = useSetAnswer();
  const inputRef = useRef<TextInput>(null);
  const { path, isErrorDeferred, ...fieldProps } = props;

  // Focus scrolls to the field that blocks Next, which may be off screen.
  const focusIfInvalid = useEffectEvent(() => {
    if (error) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0) focusIfInvalid();
  }, [submitCount]);

  return (
    <TextField
      onChangeText={(text) => setAnswer(path, text)}
      {...fieldProps}
      ref={inputRef}
      value={value ?? ''}
      error={isErrorDeferred && !touched ? undefined : error}
      onBlur={() => void setTouched(true)}
    />
  );
}
