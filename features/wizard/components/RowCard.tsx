import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';

interface RowCardProps {
  title: string;
  /** Icon buttons at the end of the title. */
  actions: ReactNode;
  children: ReactNode;
}

/** The fields of one destination or contact. */
export function RowCard({ title, actions, children }: RowCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary" headingLevel={3} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // The 44-point buttons overlap the card's padding instead of making the header taller.
  actions: { flexDirection: 'row', marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
