import { useState, type ReactElement } from 'react';

import { useAndroidBack } from '@/shared/hooks/useAndroidBack';

import { DisclaimerStage } from '../components/DisclaimerStage';
import { IntroStage } from '../components/IntroStage';
import { RegionStage } from '../components/RegionStage';

type Stage = 'intro' | 'region' | 'disclaimer';

export function OnboardingScreen(): ReactElement {
  const [stage, setStage] = useState<Stage>('intro');

  function goBack(): void {
    setStage(stage === 'disclaimer' ? 'region' : 'intro');
  }

  useAndroidBack(() => {
    goBack();
    return stage !== 'intro';
  });

  switch (stage) {
    case 'intro':
      return <IntroStage onDone={() => setStage('region')} />;
    case 'region':
      return <RegionStage onBack={goBack} onDone={() => setStage('disclaimer')} />;
    case 'disclaimer':
      return <DisclaimerStage onBack={goBack} />;
  }
}
