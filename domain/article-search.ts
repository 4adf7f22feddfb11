import type { Article } from './articles';

type SearchableText = Pick<Article, 'title' | 'summary' | 'body'>;
type TermMatcher = (normalisedText: string) => boolean;

const FIELD_WEIGHTS = [
  ['title', 10],
  ['summary', 3],
  ['body', 1],
] as const;

/** Words of a typed question that say nothing about its subject. */
const STOP_WORDS = new Set(
  'a an and are can do for how i if in is my of on should the to we what'.split(' '),
);

const MARKDOWN_LINK_TARGET = /\]\([^)\s]*\)/g;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Each article is normalised once, by the first search, and not on every keystroke. */
const searchableTextCache = new WeakMap<Article, SearchableText>();

function normaliseText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
}

function getSearchableText(article: Article): SearchableText {
  const text = searchableTextCache.get(article) ?? {
    title: normaliseText(article.title),
    summary: normaliseText(article.summary),
    body: normaliseText(article.body.replace(MARKDOWN_LINK_TARGET, ']')),
  };
  searchableTextCache.set(article, text);
  return text;
}

function parseSearchTerms(query: string): string[] {
  const words: string[] = normaliseText(query).match(WORD) ?? [];
  const subjectWords = words.filter((word) => !STOP_WORDS.has(word));
  // Terms match as prefixes, so the singular also finds the plural.
  return (subjectWords.length > 0 ? subjectWords : words).map((word) =>
    word.length > 3 ? word.replace(/s$/, '') : word,
  );
}

/** Matches at the start of a word. `term` holds only letters and digits, so needs no escaping. */
function createTermMatcher(term: string): TermMatcher {
  const pattern = new RegExp(`(?:^|[^a-z0-9])${term}`);
  // Hermes interprets regular expressions, so `includes` rejects most texts first.
  return (text) => text.includes(term) && pattern.test(text);
}

/** Zero unless every term matches. */
function scoreArticle(article: Article, matchers: readonly TermMatcher[]): number {
  const text = getSearchableText(article);
  let score = 0;
  for (const matchesTerm of matchers) {
    const bestField = FIELD_WEIGHTS.find(([field]) => matchesTerm(text[field]));
    if (!bestField) return 0;
    score += bestField[1];
  }
  return score;
}

/** The articles that match every word of `query`, title matches first. */
export function searchArticles(articles: readonly Article[], query: string): Article[] {
  const matchers = parseSearchTerms(query).map(createTermMatcher);
  return articles
    .map((article) => ({ article, score: scoreArticle(article, matchers) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ article }) => article);
}
