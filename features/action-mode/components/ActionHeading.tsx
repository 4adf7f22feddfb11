import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SPACING } from '@/shared/constants/layout';

export function ActionHeading({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="title" headingLevel={2} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="lead" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
