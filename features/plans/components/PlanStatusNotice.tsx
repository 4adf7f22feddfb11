import type { ReactElement } from 'react';

import { getMissingRequirements, REVIEW_STEP } from '@/domain/progress';
import { isYearlyReviewDue } from '@/domain/yearly-review';
import { useNow } from '@/services/useNow';
import { Banner } from '@/shared/components/Banner';
import { LABELS } from '@/shared/generated/reference';

import type { PlanSectionProps } from './SectionCard';

/** Says why a plan needs attention and opens the step for it. Renders nothing otherwise. */
export function PlanStatusNotice({ plan, onEditStep }: PlanSectionProps): ReactElement | null {
  const now = useNow();

  if (plan.status === 'Draft') {
    const [nextRequirement] = getMissingRequirements(plan);
    return (
      <Banner
        tone="neutral"
        icon="edit-2"
        title={nextRequirement ? `This plan is ${plan.progress}% done` : 'Nearly there'}
        message={
          nextRequirement
            ? `Next: ${nextRequirement.message}.`
            : 'Read it through and mark it ready.'
        }
        onPress={() => onEditStep(nextRequirement?.step ?? REVIEW_STEP, nextRequirement?.section)}
      />
    );
  }
  if (plan.status === 'NeedsReview') {
    const reasons = plan.reviewReasons.map((reason) => LABELS.reviewReason[reason]);
    return (
      <Banner
        tone="caution"
        icon="rotate-cw"
        title="Review this plan"
        message={[...reasons, 'Check it and mark it ready again.'].join(' ')}
        onPress={() => onEditStep(REVIEW_STEP)}
      />
    );
  }
  if (isYearlyReviewDue(plan, now)) {
    return (
      <Banner
        icon="calendar"
        title="Time for a yearly review"
        message="It’s been over a year. Check that it still fits."
        onPress={() => onEditStep(REVIEW_STEP)}
      />
    );
  }
  return null;
}
