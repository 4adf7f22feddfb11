import type { ReactElement } from 'react';

import { OfficialSiteBanner } from '@/features/official-links';
import { AppText } from '@/shared/components/AppText';
import { NOTICES } from '@/shared/generated/reference';

export function Disclaimer(): ReactElement {
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {NOTICES.disclaimer}
      </AppText>
      <OfficialSiteBanner />
    </>
  );
}
