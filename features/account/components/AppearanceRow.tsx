import { useState, type ReactElement } from 'react';

import { useSettings, useUpdateSettings, type Appearance } from '@/services/settings';
import { RowGroup } from '@/shared/components/Card';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RadioRow } from '@/shared/components/SelectionRows';
import { Sheet } from '@/shared/components/Sheet';

const OPTIONS: Record<Appearance, { title: string; subtitle?: string; icon: IconName }> = {
  system: { title: 'System', subtitle: 'Match this device', icon: 'smartphone' },
  light: { title: 'Light', icon: 'sun' },
  dark: { title: 'Dark', icon: 'moon' },
};

export function AppearanceRow(): ReactElement {
  const { appearance } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAppearance(option: Appearance): void {
    void updateSettings({ appearance: option });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="sun"
        title="Appearance"
        subtitle={OPTIONS[appearance].title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Appearance">
        <RowGroup role="radiogroup" aria-label="Appearance">
          {(Object.keys(OPTIONS) as Appearance[]).map((option) => (
            <RadioRow
              key={option}
              {...OPTIONS[option]}
              isChecked={option === appearance}
              onPress={() => selectAppearance(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
