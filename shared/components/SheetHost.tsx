import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<(update: (count: number) => number) => void>(
  () => undefined,
);

/** Draws sheets over `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  // `inert` keeps the keyboard's focus out. React Native's types lack it, hence the spread.
  const coveredProps = openSheetCount > 0 && { 'aria-hidden': true, inert: true };
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View {...coveredProps} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
