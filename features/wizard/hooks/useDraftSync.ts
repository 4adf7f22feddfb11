import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlan } from '@/services/plans';
import type { RootScreenProps } from '@/shared/types/navigation';

import { hasUnsavedInput } from '../draft-store';
import { useDraft, useDraftActions } from './useDraft';

/** Keeps the draft consistent with storage, the app's lifecycle and the route's params. */
export function useDraftSync(): void {
  const navigation = useNavigation<RootScreenProps<'Wizard'>['navigation']>();
  const { save, receivePlan } = useDraftActions();
  const planId = useDraft((state) => state.planId) ?? undefined;
  // Deferred, because `setParams` re-renders the navigator and would delay the new step's paint.
  const step = useDeferredValue(useDraft((state) => state.step));
  const section = useDeferredValue(useDraft((state) => state.section));
  const isUnsaved = useDraft(hasUnsavedInput);
  const plan = usePlan(planId)?.plan;

  useEffect(() => {
    if (plan && !isUnsaved) receivePlan(plan);
  }, [plan, isUnsaved, receivePlan]);

  // A reload restores the route, and with it this plan and step.
  useEffect(
    () => navigation.setParams({ planId, step, section }),
    [navigation, planId, step, section],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void save();
    });
    return () => subscription.remove();
  }, [save]);
}
