import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '@/domain/plan';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card, Divider } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';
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
    <Card style={styles.card}>
      {/* Without this line the rule below could be read as today's rating. */}
      <AppText weight="semibold" color="textSecondary">
        Your plan is to defend, but not on every day
      </AppText>
      <AppText variant="title" headingLevel={1}>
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

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
