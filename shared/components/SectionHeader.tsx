import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../constants/layout';

interface SectionHeaderProps {
  title: string;
  /** A short summary on the right, such as "3 of 8 answered". */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="label" color="textSecondary" headingLevel={2} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
