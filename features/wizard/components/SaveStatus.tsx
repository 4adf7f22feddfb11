import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

import type { DraftState } from '../draft-store';
import { useDraft } from '../hooks/useDraft';

const SAVED = { label: 'Saved', icon: 'check', color: 'accent' } as const;
const NOT_SAVED = { label: 'Not saved', icon: 'alert-circle', color: 'danger' } as const;
const TOO_LONG = { ...NOT_SAVED, label: 'Too long' } as const;

type Status = typeof SAVED | typeof NOT_SAVED | typeof TOO_LONG;

/** There is no "Saving" state: it would flash four times a second during typing. */
function selectStatus({ planId, saveError, overlongStep }: DraftState): Status | null {
  if (saveError !== null) return NOT_SAVED;
  if (overlongStep !== undefined) return TOO_LONG;
  return planId === null ? null : SAVED;
}

export function SaveStatus(): ReactElement | null {
  const isLargeText = useIsLargeText();
  const status = useDraft(selectStatus);
  if (status === null) return null;

  return (
    <View accessible role="status" aria-label={status.label} style={styles.status}>
      <Icon name={status.icon} size={isLargeText ? 24 : 14} color={status.color} />
      {!isLargeText && (
        <AppText variant="caption" color={status.color} style={styles.label}>
          {status.label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
