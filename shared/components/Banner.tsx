import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { TONES, type Tone } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import { useIsLargeText } from '../hooks/useTextStyle';
import { useTheme } from '../hooks/useTheme';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner one target. Use `children` for buttons instead, not both. */
  onPress?: () => void;
  trailingIcon?: IconName;
  role?: 'alert' | 'link';
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = 'info',
  onPress,
  trailingIcon = 'chevron-right',
  role,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, container } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[container] }];
  const content = (
    <>
      <View style={styles.row}>
        {!isLargeText && <Icon name={icon} color={foreground} />}
        <View style={styles.text}>
          {title ? (
            <AppText weight="semibold" color={foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="caption" weight={title ? 'regular' : 'medium'} color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
        {onPress && <Icon name={trailingIcon} size={18} color={foreground} />}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View role={role} style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale role={role ?? 'button'} onPress={() => onPress()} style={style}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.banner,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
