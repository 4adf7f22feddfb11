import { useState, type ReactElement } from 'react';

import { getRegionState, getWarningsState, type AustralianState } from '@/domain/regions';
import { useSettings } from '@/services/settings';
import { Banner } from '@/shared/components/Banner';
import { STATES } from '@/shared/generated/reference';

import { RegionSheet } from './RegionSheet';
import { useLinks } from '../hooks/useLinks';

interface OfficialSiteBannerProps {
  /** A plan's state. Without it the link follows the user's region, and asks if there is none. */
  state?: AustralianState | null;
  title?: string;
}

export function OfficialSiteBanner({
  state,
  title = 'For warnings, use the official site',
}: OfficialSiteBannerProps): ReactElement {
  const { region } = useSettings();
  const { openWebPage } = useLinks();
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const linkState = getWarningsState(state, region);

  function openSite(siteState: AustralianState): void {
    openWebPage(STATES[siteState].warningsSite.url);
  }

  return (
    <>
      <Banner
        role="link"
        icon="radio"
        trailingIcon="external-link"
        title={title}
        message={linkState ? STATES[linkState].warningsSite.name : 'Open the official site'}
        onPress={() => (linkState ? openSite(linkState) : setIsRegionSheetOpen(true))}
      />
      <RegionSheet
        isOpen={isRegionSheetOpen}
        onClose={() => setIsRegionSheetOpen(false)}
        onSelect={(selectedRegion) => openSite(getRegionState(selectedRegion))}
      />
    </>
  );
}
