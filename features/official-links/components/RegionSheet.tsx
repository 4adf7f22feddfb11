import type { ReactElement } from 'react';

import type { Region } from '@/domain/regions';
import { useSettings, useUpdateSettings } from '@/services/settings';
import { RowGroup } from '@/shared/components/Card';
import { RadioRow } from '@/shared/components/SelectionRows';
import { Sheet } from '@/shared/components/Sheet';
import { REGIONS } from '@/shared/generated/reference';

interface RegionListProps {
  /** Called after the choice has been applied to the settings. */
  onSelect?: (region: Region) => void;
}

/** Sets the user's region. */
export function RegionList({ onSelect }: RegionListProps): ReactElement {
  const { region: selectedRegion } = useSettings();
  const updateSettings = useUpdateSettings();

  function selectRegion(region: Region): void {
    void updateSettings({ region });
    onSelect?.(region);
  }

  return (
    <RowGroup role="radiogroup" aria-label="Region">
      {(Object.keys(REGIONS) as Region[]).map((region) => (
        <RadioRow
          key={region}
          title={REGIONS[region].name}
          isChecked={region === selectedRegion}
          onPress={() => selectRegion(region)}
        />
      ))}
    </RowGroup>
  );
}

interface RegionSheetProps extends RegionListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function RegionSheet({ isOpen, onClose, onSelect }: RegionSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Where do you live?"
      message="This sets your official warnings site and your reminders."
    >
      <RegionList
        onSelect={(region) => {
          onClose();
          onSelect?.(region);
        }}
      />
    </Sheet>
  );
}
