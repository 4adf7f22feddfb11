import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableFade } from './PressableFade';
import type { ColorName, Tone } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { useIsLargeText } from '../hooks/useTextStyle';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Shown in a tinted tile, which large text drops to leave room for words. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableFade {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableFade>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
