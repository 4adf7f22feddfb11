import { useEffect, type ReactElement } from 'react';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableFade } from './PressableFade';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../constants/layout';
import { useIsLargeText } from '../hooks/useTextStyle';
import { createThemedStyles } from '../hooks/useTheme';
import type { AppMessage } from '../utils/messages';

/** Clears the tab bar or a screen's footer, so that a message never covers the primary action. */
const BOTTOM_OFFSET = 88;
const FADE_DURATION_MS = 160;

/** Displays what `showMessage` and `showErrorMessage` send. */
export function MessageHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // Large text makes footers taller than the offset.
  const edge = useIsLargeText()
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <FlashMessage
      position={{ ...edge, left: 0, right: 0 }}
      autoHide={false}
      // The library's exit animation ends by clearing any message that arrived during it.
      animated={false}
      MessageComponent={MessageCard}
    />
  );
}

function MessageCard({ message }: { message: AppMessage }): ReactElement {
  const styles = useStyles();
  const { action } = message;

  // The library's own timer outlives its component.
  useEffect(() => {
    const timer = setTimeout(() => hideMessage(), message.duration);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} role="alert" style={styles.card}>
      <Icon name={message.type === 'danger' ? 'alert-circle' : 'check'} color="background" />
      <AppText weight="medium" color="background" style={styles.text}>
        {message.message}
      </AppText>
      {action ? (
        <PressableFade
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText weight="bold" color="accentContainer">
            {action.label}
          </AppText>
        </PressableFade>
      ) : (
        <PressableFade
          aria-label="Close message"
          onPress={() => hideMessage()}
          style={styles.action}
        >
          <Icon name="x" color="background" />
        </PressableFade>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.banner,
    backgroundColor: colors.text,
  },
  text: { flex: 1, paddingVertical: SPACING.lg },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
