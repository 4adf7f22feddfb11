import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { setLocality, setLocation } from '@/domain/answer-edits';
import type { Place } from '@/services/api/places-api';
import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { AnswerField } from './AnswerField';
import { useDraftActions } from '../hooks/useDraft';
import { usePlaceSearch, type PlaceSearch } from '../hooks/usePlaceSearch';

/** The typed text is always the answer. Picking a result only adds its spelling, state and coordinates. */
export function PlaceSearchField(): ReactElement {
  const { colors } = useTheme();
  const { updateAnswers } = useDraftActions();
  const [searchText, setSearchText] = useState('');
  const search = usePlaceSearch(searchText);

  function changeText(text: string): void {
    setSearchText(text);
    updateAnswers((answers) => setLocality(answers, text));
  }

  function selectPlace({ name, state, lat, lng }: Place): void {
    setSearchText('');
    Keyboard.dismiss();
    updateAnswers((answers) => setLocation(answers, { locality: name, state, lat, lng }));
  }

  return (
    <View style={styles.field}>
      <AnswerField
        path="property.locality"
        label="Town or suburb"
        placeholder="Name or postcode"
        icon="search"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={changeText}
        trailing={
          search.status === 'searching' && (
            <ActivityIndicator aria-label="Searching" color={colors.textSecondary} />
          )
        }
      />
      <SearchResults search={search} onSelect={selectPlace} />
    </View>
  );
}

interface SearchResultsProps {
  search: PlaceSearch;
  onSelect: (place: Place) => void;
}

function SearchResults({ search, onSelect }: SearchResultsProps): ReactElement | null {
  if (search.status === 'unavailable')
    return <SearchNote text="Search isn’t available right now. We’ll use what you type." />;
  if (search.status !== 'done') return null;
  if (search.places.length === 0)
    return <SearchNote text="No town matches. We’ll use what you type." />;
  return (
    <RowGroup role="group" aria-label="Matching towns">
      {search.places.map((place) => {
        const title = `${place.name} ${place.state} ${place.postcode}`;
        return (
          <ListRow
            key={title}
            title={title}
            leading={<Icon name="map-pin" color="accent" />}
            trailing={null}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </RowGroup>
  );
}

function SearchNote({ text }: { text: string }): ReactElement {
  return (
    <AppText aria-live="polite" variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
