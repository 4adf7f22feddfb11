import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';

// The library's own mock renders a modal in place. The real one renders at its provider.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;

export function BottomSheetModal({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  useImperativeHandle(ref, () => ({ present() {} }));
  return <Portal>{children}</Portal>;
}
