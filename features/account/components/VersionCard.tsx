import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanDifference } from '@/domain/plan-differences';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card, Divider } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';

import { formatDayAndTime } from '../format-day-and-time';

interface VersionCardProps {
  title: string;
  updatedAt: string;
  differences: PlanDifference[];
  onKeep: () => void;
}

function DifferenceItem({ label, lines, isBlank }: PlanDifference): ReactElement {
  return (
    <View style={styles.difference}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {lines.length > 0 ? (
        <AppText>{lines.join('\n')}</AppText>
      ) : (
        <AppText color="textSecondary">{isBlank ? 'Left blank' : 'Nothing extra'}</AppText>
      )}
    </View>
  );
}

/** One side of a conflict: only the fields in which it differs from the other. */
export function VersionCard({
  title,
  updatedAt,
  differences,
  onKeep,
}: VersionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Changed {formatDayAndTime(updatedAt)}
        </AppText>
      </View>
      {differences.length > 0 && <Divider />}
      {differences.map((difference) => (
        <DifferenceItem key={difference.label} {...difference} />
      ))}
      <Button
        label="Keep this one"
        aria-label={`Keep this one: ${title}`}
        variant="tonal"
        size="small"
        onPress={onKeep}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  difference: { gap: SPACING.xs },
});
