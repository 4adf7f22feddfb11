import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';

interface ExplanationCardProps {
  title: string;
  /** Says what the graphic is not, so that nobody takes it for live information. */
  caveat: string;
  children: ReactNode;
}

export function ExplanationCard({ title, caveat, children }: ExplanationCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caveat}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface LegendRowProps {
  symbol: ReactElement;
  name: string;
  meaning: string;
}

export function LegendRow({ symbol, name, meaning }: LegendRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View aria-hidden>{symbol}</View>
      <View style={styles.text}>
        <AppText weight="semibold">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {meaning}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
