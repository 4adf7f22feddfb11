import type { ReactElement } from 'react';

import { useLinks } from '@/features/official-links';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';

import { TopicCard } from '../components/TopicCard';

const POSTCODE_LIST_URL = 'https://www.matthewproctor.com/australian_postcodes';

export function CreditsScreen(): ReactElement {
  const { openWebPage } = useLinks();
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle title="Data credits" description="Saltbush is built on other people’s work." />
      <TopicCard
        icon="map-pin"
        title="Towns and postcodes"
        paragraphs={[
          'Town search uses the community list of Australian postcodes kept by Matthew Proctor.',
        ]}
      >
        <Button
          label="See the postcode list"
          variant="tonal"
          size="small"
          trailingIcon="external-link"
          onPress={() => openWebPage(POSTCODE_LIST_URL)}
        />
      </TopicCard>
      <TopicCard
        icon="book-open"
        title="Safety advice"
        paragraphs={[
          'Our advice is based on public guidance from Australia’s fire and emergency agencies. Each article in Learn lists its sources.',
          'Saltbush is not a government service, and those agencies have not endorsed it.',
        ]}
      />
      <TopicCard
        icon="type"
        title="Type and icons"
        paragraphs={[
          'The Outfit typeface is by the Outfit Project Authors, under the SIL Open Font License. Feather icons are by Cole Bemis, under the MIT License.',
        ]}
      />
    </Screen>
  );
}
