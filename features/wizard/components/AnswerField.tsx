import { getIn, useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/shared/components/TextField';

import { useAnswer, useSetAnswer } from '../hooks/useDraft';

interface AnswerFieldProps extends Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onBlur'> {
  /** The Formik path of the text, such as `destinations[0].name`. */
  path: string;
  /** Shows the error only after blur, for text that is invalid while half typed. */
  isErrorDeferred?: boolean;
}

/** A text field bound to one answer. It has no `maxLength`, which would cut pasted text silently. */
export function AnswerField({
  path,
  isErrorDeferred,
  ...fieldProps
}: AnswerFieldProps): ReactElement {
  const value = useAnswer((answers) => getIn(answers, path) as string | null | undefined);
  const { errors, touched, setFieldTouched, submitCount, isSubmitting } = useFormikContext();
  const error = getIn(errors, path) as string | undefined;
  const isErrorHidden = isErrorDeferred && !getIn(touched, path);
  const setAnswer = useSetAnswer();
  const inputRef = useRef<TextInput>(null);

  // Focus scrolls to the field that blocks Next, which may be off screen.
  const focusIfInvalid = useEffectEvent(() => {
    if (error) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfInvalid();
  }, [submitCount, isSubmitting]);

  return (
    <TextField
      onChangeText={(text) => setAnswer(path, text)}
      {...fieldProps}
      ref={inputRef}
      value={value ?? ''}
      error={isErrorHidden ? undefined : error}
      onBlur={() => void setFieldTouched(path)}
    />
  );
}
