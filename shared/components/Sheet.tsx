import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetHandle } from './SheetChrome';
import { useRegisterOpenSheet } from './SheetHost';
import { RADII, SPACING } from '../constants/layout';
import { ColorSchemeContext, createThemedStyles, useTheme } from '../hooks/useTheme';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  message?: string;
  children: ReactNode;
}

const ANIMATION = { duration: 220 };

/**
 * A bottom sheet for pickers, confirmations and minor actions. Its children render at the app's
 * root, so they cannot read a context that the screen provides, such as Formik's.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  message,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);
  useRegisterOpenSheet();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // Unmounting also dismisses the modal, after which `onClose` could close the next sheet.
  function handleDismiss(): void {
    if (modalRef.current !== null) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      animationConfigs={ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
      // The default makes the whole sheet one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ColorSchemeContext value={scheme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, keyboardHeight) + SPACING.gutter },
            ]}
          >
            <SheetHandle />
            <View style={styles.header}>
              <AppText variant="title" headingLevel={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="x" label="Close" variant="plain" onPress={onClose} />
            </View>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
          </View>
        </ColorSchemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
}));
