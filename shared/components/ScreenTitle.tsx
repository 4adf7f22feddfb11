import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../constants/layout';

interface ScreenTitleProps {
  title: string;
  /** The small line over the title, which every tab has. */
  label?: string;
  description?: string;
  variant?: 'display' | 'title';
}

export function ScreenTitle({
  title,
  label,
  description,
  variant = 'display',
}: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      {label ? (
        <AppText variant="label" color="accent" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      <AppText variant={variant} headingLevel={1}>
        {title}
      </AppText>
      {description ? <AppText color="textSecondary">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  label: { paddingTop: SPACING.md },
});
