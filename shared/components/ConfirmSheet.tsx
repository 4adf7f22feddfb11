import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
