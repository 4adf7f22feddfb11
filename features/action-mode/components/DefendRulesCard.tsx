import type { ReactElement } from 'react';

import type { Plan } from '@/domain/plan';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card, Divider } from '@/shared/components/Card';
import { NOTICES } from '@/shared/generated/reference';

interface DefendRulesCardProps {
  plan: Plan;
  onLeave: () => void;
}

/** The days on which a household that plans to defend must leave instead. */
export function DefendRulesCard({ plan, onLeave }: DefendRulesCardProps): ReactElement {
  const [catastrophicRule, extremeRule] = NOTICES.defendCautions;
  const { leaveWhen } = plan.trigger;
  return (
    <Card>
      <AppText variant="title" color="caution" headingLevel={1}>
        {catastrophicRule}
      </AppText>
      <AppText variant="lead">{extremeRule}</AppText>
      {leaveWhen ? (
        <>
          <Divider />
          <AppText weight="semibold" color="textSecondary" headingLevel={2}>
            You leave when
          </AppText>
          <AppText variant="large" weight="semibold">
            {leaveWhen}
          </AppText>
        </>
      ) : null}
      <Button label="Leaving? Places to go" icon="navigation" size="large" onPress={onLeave} />
    </Card>
  );
}
