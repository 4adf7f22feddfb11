import type { ReactElement } from 'react';

import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { NOTICES } from '@/shared/generated/reference';

import { useLinks } from '../hooks/useLinks';

export function WeatherSiteRow(): ReactElement {
  const { openWebPage } = useLinks();
  return (
    <ListRow
      role="link"
      icon="cloud-rain"
      tone="info"
      title={NOTICES.weatherSite.name}
      subtitle="Storm, cyclone and flood warnings"
      trailing={<Icon name="external-link" size={18} color="textSecondary" />}
      onPress={() => openWebPage(NOTICES.weatherSite.url)}
    />
  );
}
