import type { ReactElement } from 'react';

import { RegionList } from '@/features/official-links';
import { useSettings } from '@/services/settings';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';

interface RegionStageProps {
  onBack: () => void;
  onDone: () => void;
}

export function RegionStage({ onBack, onDone }: RegionStageProps): ReactElement {
  const { region } = useSettings();
  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        region ? (
          <Button label="Next" trailingIcon="arrow-right" onPress={onDone} />
        ) : (
          <Button label="Choose your region" isDisabled onPress={onDone} />
        )
      }
    >
      <ScreenTitle
        title="Where do you live?"
        description="This sets your official warnings site, and times your reminders to your fire season."
      />
      <RegionList />
    </Screen>
  );
}
