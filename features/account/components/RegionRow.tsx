import { useState, type ReactElement } from 'react';

import { RegionSheet } from '@/features/official-links';
import { useSettings } from '@/services/settings';
import { ListRow } from '@/shared/components/ListRow';
import { REGIONS } from '@/shared/generated/reference';

export function RegionRow(): ReactElement {
  const { region } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="map-pin"
        title="Region"
        subtitle={region ? REGIONS[region].name : 'Choose where you live'}
        onPress={() => setIsSheetOpen(true)}
      />
      <RegionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
