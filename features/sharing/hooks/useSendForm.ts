import { useFormik, type FormikHelpers } from 'formik';
import { useEffect } from 'react';
import { createStore } from 'zustand';

import { parseRecipients } from '@/domain/family-sends';
import { ApiError } from '@/services/api';
import { useServices } from '@/services/services-context';
import { useSession } from '@/services/session';
import { showErrorMessage } from '@/shared/utils/messages';

import {
  BLANK_RECIPIENT,
  findEntryIndex,
  validateSendForm,
  type RecipientEntry,
  type SendFormValues,
} from '../send-form';
import type { PlanSender } from './useSendPlan';

export type SendForm = ReturnType<typeof useFormik<SendFormValues>>;
type SendFormHelpers = FormikHelpers<SendFormValues>;

/** The latest values by user and plan, so that leaving the screen loses no typing. */
const draftStore = createStore<Record<string, SendFormValues | undefined>>(() => ({}));

/** The server is stricter about addresses, and indexes its errors by parsed recipient. */
function showServerErrors(error: Error, entries: RecipientEntry[], helpers: SendFormHelpers): void {
  if (!(error instanceof ApiError)) return;
  parseRecipients(entries).forEach(({ email }, index) => {
    const message = error.fieldErrors[`recipients.${index}.email`];
    helpers.setFieldError(`entries.${findEntryIndex(entries, email)}.email`, message);
  });
}

export function useSendForm(planId: string, sender: PlanSender, onSent: () => void): SendForm {
  const { generateId } = useServices();
  const draftKey = `${useSession().user?.id ?? 'guest'}:${planId}`;

  function createValues(entries: RecipientEntry[]): SendFormValues {
    const blankEntry = { ...BLANK_RECIPIENT, key: generateId() };
    return { entries: entries.length > 0 ? entries : [blankEntry], senderName: '' };
  }

  /** Keeps whatever was typed while the request was in flight. */
  function removeSentEntries(sentEntries: RecipientEntry[], helpers: SendFormHelpers): void {
    const currentEntries = draftStore.getState()[draftKey]?.entries ?? [];
    const unsentEntries = currentEntries.filter((entry) => !sentEntries.includes(entry));
    helpers.resetForm({ values: createValues(unsentEntries) });
  }

  function handleSubmit({ entries, senderName }: SendFormValues, helpers: SendFormHelpers): void {
    sender.runCommand(
      { type: 'send', recipients: parseRecipients(entries), senderName: senderName.trim() },
      {
        onSuccess: () => {
          removeSentEntries(entries, helpers);
          onSent();
        },
        onError: (error) => showServerErrors(error, entries, helpers),
      },
    );
  }

  const form = useFormik({
    initialValues: draftStore.getState()[draftKey] ?? createValues([]),
    validate: validateSendForm,
    onSubmit: handleSubmit,
  });

  useEffect(() => draftStore.setState({ [draftKey]: form.values }), [draftKey, form.values]);

  async function submitForm(): Promise<void> {
    // The field with the error may be scrolled out of view.
    if (Object.keys(validateSendForm(form.values)).length > 0) {
      showErrorMessage('Check the names and email addresses.');
    }
    await form.submitForm();
  }

  return { ...form, submitForm };
}
