import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShelterGuide } from '@/domain/shelter-guidance';
import { AppText } from '@/shared/components/AppText';
import { SPACING } from '@/shared/constants/layout';

import { ActionHeading } from './ActionHeading';

export function ShelterGuideSection({ guide }: { guide: ShelterGuide }): ReactElement {
  // The open-ground entries are alternatives, so numbers would suggest an order.
  const isOrdered = guide.id !== 'open';
  return (
    <View style={styles.section}>
      <ActionHeading title={guide.title} />
      <AppText variant="large" weight="medium" color="caution">
        {guide.caution}
      </AppText>
      <View role="list" style={styles.steps}>
        {guide.steps.map((step, index) => (
          <View key={step} role="listitem" accessible style={styles.step}>
            <AppText variant="large" weight="bold" color="accent" style={styles.marker}>
              {isOrdered ? index + 1 : '•'}
            </AppText>
            <AppText variant="large" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  steps: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: SPACING.gutter },
  stepText: { flex: 1 },
});
