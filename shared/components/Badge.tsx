import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import { LABELS } from '../generated/reference';
import { useTheme } from '../hooks/useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const STATUS_APPEARANCES = {
  Draft: { tone: 'neutral' },
  Ready: { tone: 'accent', icon: 'check' },
  NeedsReview: { tone: 'caution', icon: 'rotate-cw' },
} as const;

export function StatusBadge({ status }: { status: keyof typeof LABELS.status }): ReactElement {
  return <Badge label={LABELS.status[status]} {...STATUS_APPEARANCES[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
