import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinks } from '@/features/official-links';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SPACING } from '@/shared/constants/layout';
import { NOTICES } from '@/shared/generated/reference';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';

import { PracticeHeader } from './PracticeHeader';
import { useKeepAwake } from '../hooks/useKeepAwake';

interface ActionFrameProps extends Pick<ComponentProps<typeof Screen>, 'scrollRef' | 'children'> {
  closeIcon: 'x' | 'arrow-left';
  onClose: () => void;
  isPractice: boolean;
  caption?: string;
  /** Adds "Too late to leave?" beside Call 000. */
  onOpenShelter?: () => void;
}

/** The frame of both on-the-day screens: always dark, always awake, Call 000 under the thumb. */
export function ActionFrame({
  closeIcon,
  onClose,
  isPractice,
  caption,
  onOpenShelter,
  scrollRef,
  children,
}: ActionFrameProps): ReactElement {
  useKeepAwake();
  const { callNumber } = useLinks();
  // With large text the footer holds only Call 000, to leave room for the content.
  const isLargeText = useIsLargeText();

  const header = isPractice ? (
    <PracticeHeader closeIcon={closeIcon} onClose={onClose} />
  ) : (
    <ScreenHeader icon={closeIcon} onBack={onClose} caption={caption} />
  );
  const shelterButton = onOpenShelter && (
    <Button
      label="Too late to leave?"
      variant="secondary"
      size="large"
      onPress={onOpenShelter}
      style={!isLargeText && styles.shelterButton}
    />
  );
  const footer = (
    <View style={styles.footer}>
      {!isLargeText && shelterButton}
      <Button
        label={`Call ${NOTICES.emergencyNumber}`}
        icon="phone"
        variant="emergency"
        size="large"
        onPress={() => callNumber(NOTICES.emergencyNumber)}
        style={styles.callButton}
      />
    </View>
  );

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen header={header} footer={footer} scrollRef={scrollRef}>
        {children}
        {isLargeText && shelterButton}
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.md },
  shelterButton: { flexGrow: 1, flexShrink: 1 },
  callButton: { flexGrow: 1 },
});
