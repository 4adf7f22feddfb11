import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand';

import { getEffectiveDecision } from '@/domain/eligibility';
import { mergeAnswers } from '@/domain/merge-answers';
import type { Plan, WizardStep } from '@/domain/plan';
import { getAnswers, normaliseAnswers, type PlanAnswers } from '@/domain/plan-answers';
import { applyPlanEdit } from '@/domain/plan-status';
import { findOverlongStep } from '@/domain/plan-validation';
import type { StepSection } from '@/domain/progress';
import { applyStepDefaults, hasUserInput, type DefaultsContext } from '@/domain/step-defaults';
import { PlanLimitError, type PlanCommands } from '@/services/plans';

export const AUTOSAVE_DELAY_MS = 250;

export interface DraftState {
  /** Null until the user has entered something and the first save has succeeded. */
  planId: string | null;
  /** The plan as last read from or written to storage. Changes are measured against it. */
  savedPlan: Plan;
  /** Every step's answers as typed. */
  answers: PlanAnswers;
  step: WizardStep;
  /** The part of the step to scroll to when it opens. */
  section: StepSection | undefined;
  /** True when the step was opened from the review, to which Next then returns. */
  returnsToReview: boolean;
  isDirty: boolean;
  saveError: 'failed' | 'planLimit' | null;
  /** The first step with text that was saved truncated, as of the last save. */
  overlongStep: WizardStep | undefined;
}

type OpenStepOptions = Partial<Pick<DraftState, 'section' | 'returnsToReview'>>;

export interface DraftActions {
  updateAnswers(update: (answers: PlanAnswers) => PlanAnswers): void;
  openStep(step: WizardStep, options?: OpenStepOptions): void;
  /** Saves at once. Never rejects: a failure is reported through `saveError`. */
  save(): Promise<void>;
  /** Shows changes that were made elsewhere, unless there is unsaved input. */
  receivePlan(plan: Plan): void;
  /** Deletes a plan that this draft created and the user then emptied. */
  discardIfEmpty(): Promise<void>;
}

type Draft = DraftState & { actions: DraftActions };
export type DraftStore = StoreApi<Draft>;

interface DraftOptions extends DefaultsContext {
  planId: string | null;
  plan: Plan;
  step: WizardStep;
  section?: StepSection;
  commands: Pick<PlanCommands, 'createPlan' | 'editPlan' | 'deletePlan'>;
}

/** True while leaving the wizard would lose something that the user entered. */
export function hasUnsavedInput({ isDirty, overlongStep }: DraftState): boolean {
  return isDirty || overlongStep !== undefined;
}

/** Returns the plan that saving `answers` onto `savedPlan` produces. */
export function getDraftPlan(savedPlan: Plan, answers: PlanAnswers): Plan {
  return applyPlanEdit(savedPlan, { ...savedPlan, ...normaliseAnswers(answers) });
}

/** Writes the changed fields onto the stored plan, or creates it. Returns the plan's id. */
async function writeDraft(
  state: DraftState,
  { commands, region }: DraftOptions,
): Promise<string | null> {
  const { planId, savedPlan, answers, step } = state;
  if (planId === null) {
    if (!hasUserInput(answers, region)) return null;
    const plan = { ...getDraftPlan(savedPlan, answers), currentStep: step };
    return (await commands.createPlan(plan)).id;
  }

  const base = normaliseAnswers(savedPlan);
  const edited = normaliseAnswers(answers);
  if (isEqual(base, edited) && step === savedPlan.currentStep) return planId;
  await commands.editPlan(planId, (target) => ({
    ...target,
    ...normaliseAnswers(mergeAnswers({ base, edited, target })),
    currentStep: step,
  }));
  return planId;
}

export function createDraftStore(options: DraftOptions): DraftStore {
  const saveMutex = new Mutex();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  const store: DraftStore = createStore<Draft>()(() => ({
    planId: options.planId,
    savedPlan: options.plan,
    answers: applyStepDefaults(getAnswers(options.plan), options.step, options),
    step: options.step,
    section: options.section,
    returnsToReview: false,
    isDirty: false,
    saveError: null,
    overlongStep: undefined,
    actions: { updateAnswers, openStep, save, receivePlan, discardIfEmpty },
  }));

  function updateAnswers(update: (answers: PlanAnswers) => PlanAnswers): void {
    const answers = update(store.getState().answers);
    store.setState({
      answers: { ...answers, decision: getEffectiveDecision(answers) },
      isDirty: true,
    });
    // A running timer is not restarted, so that continuous typing cannot postpone the save.
    autosaveTimer ??= setTimeout(() => void save(), AUTOSAVE_DELAY_MS);
  }

  function openStep(
    step: WizardStep,
    { section, returnsToReview = false }: OpenStepOptions = {},
  ): void {
    store.setState((state) => ({
      step,
      section,
      returnsToReview,
      answers: applyStepDefaults(state.answers, step, options),
    }));
    void save();
  }

  function save(): Promise<void> {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    return saveMutex.runExclusive(saveCurrentState);
  }

  async function saveCurrentState(): Promise<void> {
    const snapshot = store.getState();
    try {
      const planId = await writeDraft(snapshot, options);
      const savedPlan = {
        ...getDraftPlan(snapshot.savedPlan, snapshot.answers),
        currentStep: snapshot.step,
      };
      store.setState((state) => ({
        planId,
        // A plan that `receivePlan` delivered during the write is newer than the snapshot.
        savedPlan: state.savedPlan === snapshot.savedPlan ? savedPlan : state.savedPlan,
        isDirty: state.isDirty && state.answers !== snapshot.answers,
        saveError: null,
        overlongStep: findOverlongStep(snapshot.answers),
      }));
    } catch (error) {
      store.setState({ saveError: error instanceof PlanLimitError ? 'planLimit' : 'failed' });
    }
  }

  function receivePlan(plan: Plan): void {
    const state = store.getState();
    if (hasUnsavedInput(state)) return;
    const base = normaliseAnswers(state.savedPlan);
    const edited = normaliseAnswers(plan);
    const answers = isEqual(base, edited)
      ? state.answers
      : mergeAnswers({ base, edited, target: state.answers });
    store.setState({ savedPlan: plan, answers });
  }

  async function discardIfEmpty(): Promise<void> {
    const { planId, savedPlan } = store.getState();
    if (options.planId !== null || planId === null || hasUserInput(savedPlan, options.region))
      return;
    await options.commands.deletePlan(planId);
  }

  return store;
}
