import type { PublicRoutes } from '../route';
import type { Schemas } from '../state';

/** A sample. The real server searches every Australian town and suburb. */
const PLACES: Schemas['Place'][] = [
  { name: 'Bega', state: 'NSW', postcode: '2550', lat: -36.67, lng: 149.84 },
  { name: 'Dunalley', state: 'TAS', postcode: '7177', lat: -42.89, lng: 147.8 },
  { name: 'Humpty Doo', state: 'NT', postcode: '0836', lat: -12.58, lng: 131.1 },
  { name: 'Katoomba', state: 'NSW', postcode: '2780', lat: -33.71, lng: 150.31 },
  { name: 'Kinglake', state: 'VIC', postcode: '3763', lat: -37.53, lng: 145.35 },
  { name: 'Kinglake West', state: 'VIC', postcode: '3757', lat: -37.47, lng: 145.24 },
  { name: 'Mallacoota', state: 'VIC', postcode: '3892', lat: -37.56, lng: 149.75 },
  { name: 'Margaret River', state: 'WA', postcode: '6285', lat: -33.95, lng: 115.07 },
  { name: 'McLaren Vale', state: 'SA', postcode: '5171', lat: -35.22, lng: 138.54 },
  { name: 'Mount Macedon', state: 'VIC', postcode: '3441', lat: -37.4, lng: 144.59 },
  { name: "O'Connor", state: 'ACT', postcode: '2602', lat: -35.26, lng: 149.12 },
  { name: 'Stanthorpe', state: 'QLD', postcode: '4380', lat: -28.65, lng: 151.93 },
];
const MAX_RESULTS = 8;

function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\bmt\b/, 'mount');
  return normalizedText.match(/\w+/g) ?? [];
}

function searchPlaces(searchText: string): Schemas['Place'][] {
  const prefixes = splitWords(searchText);
  if (prefixes.length === 0) return [];
  return PLACES.filter(({ name, state, postcode }) => {
    const words = splitWords(`${name} ${state} ${postcode}`);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  }).slice(0, MAX_RESULTS);
}

export const PLACE_ROUTES: PublicRoutes = {
  'GET /places': ({ query }) => ({
    status: 200,
    body: { places: searchPlaces(query.get('q') ?? '') },
  }),
};
