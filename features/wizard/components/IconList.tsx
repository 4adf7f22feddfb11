import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

interface IconListProps {
  icon: IconName;
  items: readonly string[];
}

/** A list of short lines, each led by `icon` as its bullet. */
export function IconList({ icon, items }: IconListProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <View style={isLargeText && styles.largeTextBullet}>
            <Icon name={icon} size={18} color="textSecondary" />
          </View>
          <AppText variant="caption" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  largeTextBullet: { paddingTop: SPACING.sm },
  text: { flex: 1 },
});
