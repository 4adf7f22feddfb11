import type { ReactElement } from 'react';

import type { WizardStep } from '@/domain/plan';
import { getIncompleteSteps, REVIEW_STEP, WIZARD_STEPS } from '@/domain/progress';
import { RowGroup } from '@/shared/components/Card';
import { CheckMark } from '@/shared/components/CheckMark';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';

import { useDraftActions, useDraftPlan } from '../hooks/useDraft';
import { STEP_OUTLINE } from '../step-outline';

export function StepPickerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { openStep } = useDraftActions();
  const plan = useDraftPlan();
  const incompleteSteps = getIncompleteSteps(plan);

  function selectStep(step: WizardStep): void {
    onClose();
    openStep(step);
  }

  return (
    <Sheet isOpen onClose={onClose} title="Go to a step">
      <RowGroup>
        {WIZARD_STEPS.map((step) => {
          const title = `${step}. ${STEP_OUTLINE[step].name}`;
          const isDone =
            step === REVIEW_STEP ? plan.status === 'Ready' : !incompleteSteps.has(step);
          return (
            <ListRow
              key={step}
              title={title}
              aria-label={`${title}, ${isDone ? 'done' : 'to do'}`}
              leading={<CheckMark isChecked={isDone} />}
              onPress={() => selectStep(step)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
