import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusCardContent } from '@/domain/status-card';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { Landscape } from '@/shared/components/artwork/Landscape';
import { Mark } from '@/shared/components/artwork/Mark';
import { Icon } from '@/shared/components/Icon';
import { COLORS } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { LABELS } from '@/shared/generated/reference';
import { TextScaleContext } from '@/shared/hooks/useTextStyle';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';

const STATUS_ICONS = { Ready: 'check', NeedsReview: 'rotate-cw', Draft: 'edit-3' } as const;

function CardText(props: AppTextProps): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

interface StatusCardProps {
  content: StatusCardContent;
  /** The view to capture. It has square corners, since some apps fill transparency with black. */
  ref: Ref<View>;
}

/** The shared picture. It looks the same whatever the user's appearance and text size. */
export function StatusCard({ content, ref }: StatusCardProps): ReactElement {
  const { headline, title, status } = content;
  const statusLabel = LABELS.status[status];
  return (
    <ColorSchemeContext value="light">
      <TextScaleContext value={1}>
        <View
          accessible
          role="img"
          aria-label={`Status card. ${headline} ${title}: ${statusLabel}.`}
          style={styles.frame}
        >
          {/* Android can capture only a view that layout has not flattened away. */}
          <View ref={ref} collapsable={false} style={styles.card}>
            <Landscape style={styles.landscape} />
            <View style={styles.brand}>
              <Mark size={28} />
              <CardText weight="semibold">Saltbush</CardText>
            </View>
            <View style={styles.body}>
              <CardText variant="title">{headline}</CardText>
              <View style={styles.plan}>
                <View style={styles.statusIcon}>
                  <Icon name={STATUS_ICONS[status]} color="onAccent" />
                </View>
                <View style={styles.planText}>
                  <CardText variant="heading">{title}</CardText>
                  <CardText variant="caption" weight="semibold" color="accent">
                    {statusLabel}
                  </CardText>
                </View>
              </View>
              <CardText variant="caption" color="textSecondary">
                Make yours in about 15 minutes with Saltbush.
              </CardText>
            </View>
          </View>
        </View>
      </TextScaleContext>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 390,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.light.border,
  },
  card: { backgroundColor: COLORS.light.background },
  landscape: { width: '100%', aspectRatio: 390 / 230 },
  brand: {
    position: 'absolute',
    top: SPACING.gutter,
    left: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  body: { gap: SPACING.lg, padding: SPACING.gutter, paddingTop: SPACING.xs },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.banner,
    backgroundColor: COLORS.light.accentContainer,
  },
  statusIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.accent,
  },
  planText: { flex: 1 },
});
