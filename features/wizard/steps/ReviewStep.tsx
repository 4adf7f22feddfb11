import { useState, type ReactElement } from 'react';

import type { WizardStep } from '@/domain/plan';
import { getMissingRequirements, type StepSection } from '@/domain/progress';
import { PlanCheck, PlanSections } from '@/features/plans';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import { Banner } from '@/shared/components/Banner';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { LABELS } from '@/shared/generated/reference';
import { formatCount } from '@/shared/utils/text';

import { StepFrame } from '../components/StepFrame';
import { useDraftActions, useDraftPlan } from '../hooks/useDraft';
import { useMarkReady } from '../hooks/useMarkReady';
import { STEP_OUTLINE } from '../step-outline';

export function ReviewStep(): ReactElement {
  const { openStep } = useDraftActions();
  const { markReady, isPending } = useMarkReady();
  const plan = useDraftPlan();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingRequirements = getMissingRequirements(plan);
  const isComplete = missingRequirements.length === 0;

  const openSheet = (): void => setIsSheetOpen(true);
  const editStep = (step: WizardStep, section?: StepSection): void =>
    openStep(step, { section, returnsToReview: true });

  return (
    <StepFrame
      title="Review your plan"
      description="Read it through, together if you can."
      primaryAction={{
        label: 'Mark ready',
        icon: 'check',
        isBusy: isPending,
        onPress: isComplete ? markReady : openSheet,
      }}
    >
      {!isComplete && (
        <Banner
          tone="caution"
          icon="list"
          title={`${formatCount(missingRequirements.length, 'thing')} left to do`}
          onPress={openSheet}
        />
      )}
      {isComplete && plan.reviewReasons.length > 0 && (
        <Banner
          tone="caution"
          icon="refresh-cw"
          title="Check it, then mark it ready again"
          message={plan.reviewReasons.map((reason) => LABELS.reviewReason[reason]).join(' ')}
        />
      )}
      <PlanSections plan={plan} onEditStep={editStep} />
      <AfterFirstPaint>
        <PlanCheck plan={plan} onEditStep={editStep} />
      </AfterFirstPaint>
      <Sheet
        isOpen={isSheetOpen && !isComplete}
        onClose={() => setIsSheetOpen(false)}
        title="Not ready yet"
        message="Finish these, then mark the plan ready."
      >
        <RowGroup>
          {missingRequirements.map(({ step, section, message }) => (
            <ListRow
              key={message}
              title={message}
              subtitle={`Step ${step}: ${STEP_OUTLINE[step].name}`}
              onPress={() => editStep(step, section)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </StepFrame>
  );
}
