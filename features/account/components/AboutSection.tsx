import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '@/services/services-context';
import { useSettings, useUpdateSettings } from '@/services/settings';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SwitchRow } from '@/shared/components/SelectionRows';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const { crashReportsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionHeader title="About Saltbush" />
      <RowGroup>
        <ListRow icon="lock" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        {crashReporter && (
          <SwitchRow
            icon="activity"
            title="Send crash reports"
            subtitle="Never your plans or addresses"
            isChecked={crashReportsEnabled}
            onPress={() => void updateSettings({ crashReportsEnabled: !crashReportsEnabled })}
          />
        )}
        <ListRow
          icon="database"
          title="Data credits"
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
    </>
  );
}
