import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { usePlanCommands } from '@/services/plans';
import { useHaptics } from '@/shared/hooks/useHaptics';
import type { RootScreenProps } from '@/shared/types/navigation';
import { showErrorMessage } from '@/shared/utils/messages';

import { useDraftStore } from './useDraft';

/** Saves the draft, marks it Ready and opens the success screen. The draft must be complete. */
export function useMarkReady(): { markReady: () => void; isPending: boolean } {
  const navigation = useNavigation<RootScreenProps<'Wizard'>['navigation']>();
  const store = useDraftStore();
  const { markPlanReady } = usePlanCommands();
  const haptics = useHaptics();

  async function saveAndMarkReady(): Promise<void> {
    await store.getState().actions.save();
    const { planId, saveError, overlongStep, actions } = store.getState();
    // The banner above the footer reports `saveError`.
    if (planId === null || saveError !== null) return;
    if (overlongStep !== undefined)
      return actions.openStep(overlongStep, { returnsToReview: true });

    await markPlanReady(planId);
    haptics?.playSuccess();
    navigation.replace('PlanReady', { planId });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: saveAndMarkReady,
    onError: () => showErrorMessage('We couldn’t mark the plan ready. Please try again.'),
  });
  return { markReady: () => mutate(), isPending };
}
