import type { ReactElement } from 'react';

import { OfficialSiteBanner, WeatherSiteRow } from '@/features/official-links';
import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { NOTICES } from '@/shared/generated/reference';

export function WarningsSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Official warnings" />
      <AppText color="textSecondary">{NOTICES.disclaimer}</AppText>
      <OfficialSiteBanner />
      <RowGroup>
        <WeatherSiteRow />
      </RowGroup>
    </>
  );
}
