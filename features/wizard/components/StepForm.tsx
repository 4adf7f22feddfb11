import { FormikProvider, useFormik, validateYupSchema, yupToFormErrors } from 'formik';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { WizardStep } from '@/domain/plan';
import { STEP_SCHEMAS } from '@/domain/plan-validation';
import { REVIEW_STEP } from '@/domain/progress';
import { useHaptics } from '@/shared/hooks/useHaptics';

import { useDraftStore } from '../hooks/useDraft';
import { describeStep, parseStep, STEP_OUTLINE } from '../step-outline';

interface StepFormProps {
  step: WizardStep;
  children: ReactNode;
}

/**
 * Every Formik update re-renders every field, so it waits for a pause in typing. Keystrokes on a
 * phone are about 300 ms apart, and a shorter delay would run between them.
 */
const VALIDATION_DEBOUNCE_MS = 500;

/**
 * The open step's form: Formik validates it, tracks touched fields and submits it on Next.
 * Values flow one way. Controls write to the draft, and the draft sets Formik's values.
 */
export function StepForm({ step, children }: StepFormProps): ReactElement {
  const store = useDraftStore();
  const haptics = useHaptics();

  function openNextStep(): Promise<void> {
    const { returnsToReview, actions } = store.getState();
    haptics?.playTick();
    actions.openStep(returnsToReview ? REVIEW_STEP : (parseStep(step + 1) ?? REVIEW_STEP));
    return Promise.resolve();
  }

  const form = useFormik({
    initialValues: store.getState().answers,
    // Reads the draft, because Next can be pressed before the debounce has updated Formik.
    validate: () =>
      validateYupSchema(store.getState().answers, STEP_SCHEMAS[step]).then(
        () => ({}),
        yupToFormErrors,
      ),
    validateOnMount: true,
    validateOnBlur: false,
    onSubmit: openNextStep,
  });
  const { setValues } = form;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ answers }, previous) => {
      if (answers === previous.answers) return;
      clearTimeout(timer);
      timer = setTimeout(() => void setValues(answers), VALIDATION_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, setValues]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${describeStep(step)}: ${STEP_OUTLINE[step].name}`);
  }, [step]);

  return <FormikProvider value={form}>{children}</FormikProvider>;
}
