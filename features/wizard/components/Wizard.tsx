import { useState, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createEmptyPlan, type WizardStep } from '@/domain/plan';
import type { StepSection } from '@/domain/progress';
import { usePlanCommands, type StoredPlan } from '@/services/plans';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/services/settings';

import { createDraftStore } from '../draft-store';
import { ExitGuard } from './ExitGuard';
import { StepForm } from './StepForm';
import { useAndroidStepBack } from '../hooks/useAndroidStepBack';
import { DraftContext } from '../hooks/useDraft';
import { useDraftSync } from '../hooks/useDraftSync';
import { AssessmentStep } from '../steps/AssessmentStep';
import { DecisionStep } from '../steps/DecisionStep';
import { HouseholdStep } from '../steps/HouseholdStep';
import { NameStep } from '../steps/NameStep';
import { PropertyStep } from '../steps/PropertyStep';
import { ReviewStep } from '../steps/ReviewStep';
import { TriggersStep } from '../steps/TriggersStep';

const STEP_COMPONENTS: Record<WizardStep, ComponentType> = {
  1: NameStep,
  2: PropertyStep,
  3: HouseholdStep,
  4: AssessmentStep,
  5: DecisionStep,
  6: TriggersStep,
  7: ReviewStep,
};

interface WizardProps {
  /** Undefined for a new plan. */
  storedPlan: StoredPlan | undefined;
  initialStep: WizardStep;
  initialSection: StepSection | undefined;
}

export function Wizard({ storedPlan, initialStep, initialSection }: WizardProps): ReactElement {
  const { clock, generateId } = useServices();
  const { region } = useSettings();
  const commands = usePlanCommands();
  const [store] = useState(() =>
    createDraftStore({
      planId: storedPlan?.id ?? null,
      plan: storedPlan?.plan ?? createEmptyPlan(clock.now()),
      step: initialStep,
      section: initialSection,
      region,
      generateId,
      commands,
    }),
  );
  const step = useStore(store, (state) => state.step);
  const Step = STEP_COMPONENTS[step];

  return (
    <DraftContext value={store}>
      <StepForm key={step} step={step}>
        <Step />
      </StepForm>
      <DraftEffects />
      <ExitGuard />
    </DraftContext>
  );
}

/** A leaf, so that the state behind these effects re-renders nothing else. */
function DraftEffects(): null {
  useDraftSync();
  useAndroidStepBack();
  return null;
}
