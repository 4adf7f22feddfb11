import { useFormik } from 'formik';
import { useEffect } from 'react';
import { create } from 'zustand';

import { parseRecipients, type Recipient } from '@/domain/family-sends';
import { ApiError } from '@/services/api';
import { useServices } from '@/services/services-context';
import { showErrorMessage } from '@/shared/utils/messages';

import {
  BLANK_RECIPIENT,
  findEntryIndex,
  validateSendForm,
  type SendFormValues,
} from '../send-form';
import type { PlanSender } from './useSendPlan';

export type SendForm = ReturnType<typeof useFormik<SendFormValues>>;

/** Unsent forms by plan id, so that leaving the screen loses no typing. */
const draftStore = create<Record<string, SendFormValues | undefined>>(() => ({}));

export function useSendForm(planId: string, sender: PlanSender, onSent: () => void): SendForm {
  const { generateId } = useServices();

  function createBlankValues(): SendFormValues {
    return { entries: [{ ...BLANK_RECIPIENT, key: generateId() }], senderName: '' };
  }

  const form = useFormik<SendFormValues>({
    initialValues: draftStore.getState()[planId] ?? createBlankValues(),
    validate: validateSendForm,
    onSubmit: ({ entries, senderName }, { resetForm, setFieldError, setSubmitting }) => {
      const recipients = parseRecipients(entries);

      /** The server is stricter about addresses, and indexes its errors by `recipients`. */
      function showServerError(error: ApiError, recipient: Recipient, index: number): void {
        const message = error.fieldErrors[`recipients.${index}.email`];
        setFieldError(`entries.${findEntryIndex(entries, recipient.email)}.email`, message);
      }

      setSubmitting(false);
      sender.runCommand(
        { type: 'send', recipients, senderName: senderName.trim() },
        {
          onSuccess: () => {
            resetForm({ values: createBlankValues() });
            onSent();
          },
          onError: (error) => {
            if (!(error instanceof ApiError)) return;
            recipients.forEach((recipient, index) => showServerError(error, recipient, index));
          },
        },
      );
    },
  });

  useEffect(() => draftStore.setState({ [planId]: form.values }), [planId, form.values]);

  async function submitForm(): Promise<void> {
    // The field with the error may be scrolled out of view.
    if (Object.keys(validateSendForm(form.values)).length > 0) {
      showErrorMessage('Check the names and email addresses.');
    }
    await form.submitForm();
  }

  return { ...form, submitForm };
}
