import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkPlan } from '@/domain/plan-check';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { formatCount } from '@/shared/utils/text';

import type { PlanSectionProps } from './SectionCard';

/** Advice that never blocks a plan. Each line opens the step that would fix it. */
export function PlanCheck({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const adviceList = checkPlan(plan);
  const hasAdvice = adviceList.length > 0;
  return (
    <View style={styles.container}>
      <SectionHeader
        title="Plan check"
        detail={hasAdvice ? formatCount(adviceList.length, 'suggestion') : undefined}
      />
      <RowGroup>
        {adviceList.map(({ id, step, section, title, detail, severity }) => (
          <ListRow
            key={id}
            icon={severity === 'risk' ? 'alert-circle' : 'plus'}
            tone={severity === 'risk' ? 'caution' : 'info'}
            title={title}
            subtitle={detail}
            onPress={() => onEditStep(step, section)}
          />
        ))}
        {!hasAdvice && (
          <ListRow
            icon="check"
            title="No suggestions"
            subtitle="We found none of the common gaps."
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
