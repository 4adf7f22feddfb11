import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { StoredPlan } from '@/services/plans';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

import { useExportPdf } from '../hooks/useExportPdf';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

function ActionTile({ icon, label, onPress, isBusy = false }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, isLargeText ? styles.wideTile : styles.narrowTile]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <AppText variant="caption" weight="medium" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

export function ShareActions({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { exportPdf, isExporting } = useExportPdf();
  const params = { planId: storedPlan.id };
  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      <ActionTile
        icon="send"
        label="Send to family"
        onPress={() => navigation.navigate('SendToFamily', params)}
      />
      <ActionTile
        icon="file-text"
        label="Export PDF"
        isBusy={isExporting}
        onPress={() => exportPdf(storedPlan.plan)}
      />
      <ActionTile
        icon="share-2"
        label="Share status"
        onPress={() => navigation.navigate('ShareStatus', params)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowTile: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  wideTile: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
}));
