import { getPlanName, type Plan, type PlanStatus } from './plan';

/** Everything that a shared status card may show. It has no field for the property. */
export interface StatusCardContent {
  headline: string;
  title: string;
  status: PlanStatus;
  /** True when `title` replaces a plan name that would reveal a street. */
  isNameHidden: boolean;
}

const GENERIC_TITLE = 'Our bushfire plan';

const HEADLINES: Record<PlanStatus, string> = {
  Ready: 'Our bushfire plan is ready — have you made yours?',
  NeedsReview: 'We’re updating our bushfire plan — have you checked yours?',
  Draft: 'We’ve started our bushfire plan — have you made yours?',
};

function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

const STREET_TYPES = createWordSet(
  'street st road rd avenue ave av lane ln crescent cres highway hwy parade pde terrace tce ' +
    'boulevard blvd circuit cct esplanade ct pl cl',
);
/** Street types that are also ordinary words, as in "Nan's place". */
const AMBIGUOUS_STREET_TYPES = createWordSet('place court close drive dr way track grove rise');
/** Words of an address that do not identify its street. */
const STOP_WORDS = createWordSet('a an and at the of on in to our my lot unit flat apt rmb');

/** A shorter word would match inside unrelated words. */
const MIN_SUBSTRING_LENGTH = 4;

function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function isNumeric(word: string): boolean {
  return /^\d/.test(word);
}

function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word) || AMBIGUOUS_STREET_TYPES.has(word);
}

/** The words that identify the street. In "The Esplanade" that is the street type itself. */
function getStreetWords(address: string): string[] {
  const words = splitWords(address).filter((word) => !isNumeric(word) && !STOP_WORDS.has(word));
  const nameWords = words.filter((word) => !isStreetType(word));
  return nameWords.length > 0 ? nameWords : words;
}

function containsStreetWord(nameWords: string[], address: string): boolean {
  const joinedName = nameWords.join('');
  return getStreetWords(address).some((word) =>
    word.length >= MIN_SUBSTRING_LENGTH ? joinedName.includes(word) : nameWords.includes(word),
  );
}

/** The address field is optional, so "Smith St" or "12 Wattle Close" may exist only in the name. */
function hasAddressPattern(nameWords: string[]): boolean {
  return nameWords.some((word, index) => {
    const previousWord = nameWords[index - 1];
    if (previousWord === undefined || STOP_WORDS.has(previousWord)) return false;
    const followsNumber = nameWords.slice(0, index).some(isNumeric);
    return followsNumber ? isStreetType(word) : STREET_TYPES.has(word);
  });
}

/** Errs towards true: a false positive costs only the plan's name on the card. */
function revealsStreet({ name, property }: Plan): boolean {
  const nameWords = splitWords(name);
  return hasAddressPattern(nameWords) || containsStreetWord(nameWords, property.address ?? '');
}

export function getStatusCardContent(plan: Plan): StatusCardContent {
  const isNameHidden = revealsStreet(plan);
  return {
    headline: HEADLINES[plan.status],
    title: isNameHidden ? GENERIC_TITLE : getPlanName(plan),
    status: plan.status,
    isNameHidden,
  };
}
