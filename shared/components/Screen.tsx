import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  /** False when `children` is its own list; give that list `screenStyles.content`. */
  isScrollable?: boolean;
  /** True when the content starts with artwork that runs under the status bar. */
  isUnderStatusBar?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, gutters, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isUnderStatusBar = false,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const topInset = isUnderStatusBar ? 0 : insets.top;

  return (
    <View style={[styles.screen, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenStyles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
