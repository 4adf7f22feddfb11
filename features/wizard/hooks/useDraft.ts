import { setIn } from 'formik';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Plan } from '@/domain/plan';
import type { PlanAnswers } from '@/domain/plan-answers';

import { getDraftPlan, type DraftActions, type DraftState, type DraftStore } from '../draft-store';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftContext);
  if (store === null) throw new Error('useDraftStore must be called inside DraftContext.');
  return store;
}

export function useDraft<Value>(select: (state: DraftState) => Value): Value {
  return useStore(useDraftStore(), select);
}

export function useDraftActions(): DraftActions {
  return useDraftStore().getState().actions;
}

/** Re-renders only when the selected answer changes, which keeps typing fast on a long step. */
export function useAnswer<Value>(select: (answers: PlanAnswers) => Value): Value {
  return useDraft((state) => select(state.answers));
}

/** Returns a setter that takes a Formik field path, such as `household.pets`. */
export function useSetAnswer(): (path: string, value: string | number | boolean) => void {
  const { updateAnswers } = useDraftActions();
  return (path, value) => updateAnswers((answers) => setIn(answers, path, value) as PlanAnswers);
}

/** Returns the plan as it will be once saved. It re-renders on every change. */
export function useDraftPlan(): Plan {
  const savedPlan = useDraft((state) => state.savedPlan);
  const answers = useDraft((state) => state.answers);
  return getDraftPlan(savedPlan, answers);
}
