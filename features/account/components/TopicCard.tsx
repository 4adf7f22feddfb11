import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

export interface Topic {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

/** A titled passage. `children` is its button, if it has one. */
export function TopicCard({
  icon,
  title,
  paragraphs,
  children,
}: Topic & { children?: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconTile icon={icon} />}
        <AppText variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
