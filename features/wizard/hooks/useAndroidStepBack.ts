import { useAndroidBack } from '@/shared/hooks/useAndroidBack';

import { parseStep } from '../step-outline';
import { useDraftStore } from './useDraft';

/** Makes Android's back button retrace the steps, and exit from the step that the wizard opened on. */
export function useAndroidStepBack(): void {
  const store = useDraftStore();

  useAndroidBack(() => {
    const { step, actions } = store.getState();
    const previousStep = parseStep(step - 1);
    if (previousStep === undefined || step <= store.getInitialState().step) return false;
    actions.openStep(previousStep);
    return true;
  });
}
