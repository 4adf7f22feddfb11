import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { LIMITS } from '@/shared/generated/reference';

interface PlanMenuProps {
  planName: string;
  /** True for an account's plan, whose deletion reaches the user's other devices. */
  isInAccount: boolean;
  onEdit: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function PlanMenu({
  planName,
  isInAccount,
  onEdit,
  onDuplicate,
  onDelete,
}: PlanMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'actions' | 'delete' | null>(null);
  const scope = isInAccount ? 'all your devices' : 'this device';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function runAction(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label="More actions"
        onPress={() => setOpenSheet('actions')}
      />
      <Sheet isOpen={openSheet === 'actions'} onClose={closeSheet} title="This plan">
        <RowGroup>
          <ListRow icon="edit-2" title="Edit" onPress={() => runAction(onEdit)} />
          <ListRow
            icon="copy"
            title="Duplicate"
            subtitle="Start another plan from this one"
            onPress={() => runAction(onDuplicate)}
          />
          <ListRow
            icon="trash-2"
            tone="danger"
            title="Delete"
            titleColor="danger"
            onPress={() => setOpenSheet('delete')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title="Delete this plan?"
        message={`“${planName}” will be removed from ${scope}. You can restore it for ${LIMITS.deletedPlanRetentionDays} days, from Account.`}
        confirmLabel="Delete plan"
        isDestructive
        onConfirm={() => runAction(onDelete)}
      />
    </>
  );
}
