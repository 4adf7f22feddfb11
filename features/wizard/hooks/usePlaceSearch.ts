import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { sanitiseText, TEXT_LIMITS } from '@/domain/plan-answers';
import { useHttpClient } from '@/services/api';
import { searchPlaces, type Place } from '@/services/api/places-api';
import { countCodePoints } from '@/shared/utils/text';

export type PlaceSearch =
  { status: 'idle' | 'searching' | 'unavailable' } | { status: 'done'; places: Place[] };

const DEBOUNCE_MS = 150;
const MIN_QUERY_LENGTH = 2;

function isSearchable(query: string): boolean {
  const length = countCodePoints(query);
  return length >= MIN_QUERY_LENGTH && length <= TEXT_LIMITS.locality;
}

export function usePlaceSearch(text: string): PlaceSearch {
  const client = useHttpClient();
  const typedQuery = sanitiseText(text);
  const [query, setQuery] = useState(typedQuery);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  const { data: places, isError } = useQuery({
    queryKey: ['places', query],
    queryFn: ({ signal }) => searchPlaces(client, query, signal),
    enabled: isSearchable(query),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  if (!isSearchable(typedQuery)) return { status: 'idle' };
  if (isError) return { status: 'unavailable' };
  return places && isSearchable(query) ? { status: 'done', places } : { status: 'searching' };
}
