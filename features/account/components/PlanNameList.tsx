import type { ReactElement } from 'react';

import { getPlanName } from '@/domain/plan';
import type { StoredPlan } from '@/services/plans';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { formatCount } from '@/shared/utils/text';

/** Few enough that a sheet's buttons stay in view. */
const MAX_ROWS = 3;

export function PlanNameList({ storedPlans }: { storedPlans: StoredPlan[] }): ReactElement {
  const hiddenCount = storedPlans.length - MAX_ROWS;
  return (
    <RowGroup>
      {storedPlans.slice(0, MAX_ROWS).map(({ id, plan }) => (
        <ListRow
          key={id}
          icon="file-text"
          title={getPlanName(plan)}
          subtitle={plan.property.label ?? undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`And ${formatCount(hiddenCount, 'more plan')}`}
          titleColor="textSecondary"
        />
      )}
    </RowGroup>
  );
}
