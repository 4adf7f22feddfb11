import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../constants/layout';
import { SignpostVignette } from './artwork/SignpostVignette';
import type { IconName } from './Icon';

interface EmptyStateProps {
  /** Drawn on the illustration's signpost. Without it there is no illustration. */
  icon?: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <SignpostVignette icon={icon} />}
      <AppText variant="title" headingLevel={2} style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  text: { maxWidth: '100%', width: 320, textAlign: 'center' },
  actions: { maxWidth: '100%', minWidth: 200, gap: SPACING.sm, paddingTop: SPACING.sm },
});
