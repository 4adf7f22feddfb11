import { FormikProvider, useFormik } from 'formik';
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
    validationSchema: STEP_SCHEMAS[step],
    validateOnMount: true,
    validateOnBlur: false,
    onSubmit: openNextStep,
  });
  const { setValues } = form;

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.answers !== previous.answers) void setValues(state.answers);
      }),
    [store, setValues],
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${describeStep(step)}: ${STEP_OUTLINE[step].name}`);
  }, [step]);

  return <FormikProvider value={form}>{children}</FormikProvider>;
}
