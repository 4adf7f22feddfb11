import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfficialSiteBanner, useLinks } from '@/features/official-links';
import { TravelStateSwitcher, useWarningsState } from '@/features/plans';
import type { StoredPlan } from '@/services/plans';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { PressableFade } from '@/shared/components/PressableFade';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/shared/constants/layout';
import { STATES } from '@/shared/generated/reference';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { preventWrapping } from '@/shared/utils/text';

interface SourceRowProps {
  icon: IconName;
  text: string;
  role?: 'link' | 'button';
  'aria-label'?: string;
  onPress?: () => void;
}

function SourceRow({ icon, text, onPress, ...accessibilityProps }: SourceRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color="info" />}
      <AppText
        variant="lead"
        weight={onPress ? 'semibold' : 'regular'}
        color="info"
        style={styles.text}
      >
        {text}
      </AppText>
    </>
  );
  return onPress ? (
    <PressableFade {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableFade>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** The official site, then the phone line and radio, which work with no mobile data. */
export function OfficialSources({
  storedPlan,
}: {
  storedPlan: StoredPlan | undefined;
}): ReactElement {
  const styles = useStyles();
  const { openWebPage, callNumber } = useLinks();
  const { state } = useWarningsState(storedPlan);
  const site = state && STATES[state].warningsSite;
  const line = state && STATES[state].informationLine;

  return (
    <>
      {!site && <OfficialSiteBanner />}
      <View style={styles.card}>
        {site && (
          <SourceRow
            role="link"
            icon="external-link"
            text={`Check ${site.name}`}
            onPress={() => openWebPage(site.url)}
          />
        )}
        {line && (
          <SourceRow
            icon="phone"
            text={`Information: ${preventWrapping(line.phone)}`}
            aria-label={`Information: ${line.phone}. Call ${line.name}`}
            onPress={() => callNumber(line.phone)}
          />
        )}
        <SourceRow icon="radio" text="Listen to ABC local radio" />
      </View>
      {storedPlan && <TravelStateSwitcher storedPlan={storedPlan} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.banner,
    backgroundColor: colors.infoContainer,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));
