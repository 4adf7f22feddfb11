import { buildArticle } from '@/test/content-factories';

import { parseArticleLink } from '../article-links';
import { searchArticles } from '../article-search';
import { getReadingMinutes, groupArticlesByTopic } from '../articles';

describe('groupArticlesByTopic', () => {
  it('orders topics as labelled, keeps article order and omits empty topics', () => {
    const groups = groupArticlesByTopic([
      buildArticle({ id: 'return', topic: 'AfterFire' }),
      buildArticle({ id: 'pets' }),
      buildArticle({ id: 'kit' }),
    ]);

    expect(groups.map(({ topic, articles }) => [topic, articles.map(({ id }) => id)])).toEqual([
      ['Prepare', ['pets', 'kit']],
      ['AfterFire', ['return']],
    ]);
  });
});

describe('getReadingMinutes', () => {
  it.each([
    [0, 1],
    [2500, 3],
  ])('estimates %i characters as %i min', (length, expected) => {
    expect(getReadingMinutes(buildArticle({ body: 'a'.repeat(length) }))).toBe(expected);
  });
});

describe('searchArticles', () => {
  const articles = [
    buildArticle({ id: 'kit', body: 'Keep a **blanket** in the car, and a lead for each pet.' }),
    buildArticle({ id: 'car', title: 'Caught in a car', body: 'Don’t stop at a café.' }),
    buildArticle({
      id: 'help',
      title: 'Support',
      body: 'Call [Lifeline](https://help.example/wombat) on 13 11 14. 山火事',
    }),
  ];

  it.each([
    ['ranks a title match above a body match', 'car', ['car', 'kit']],
    ['ignores case and spaces', '  BLANKET ', ['kit']],
    ['matches the start of a word', 'blank', ['kit']],
    ['does not match inside a word', 'ket', []],
    ['needs every word, in any order', 'lead blanket', ['kit']],
    ['finds the singular from a plural', 'pets', ['kit']],
    ['ignores a straight apostrophe', "don't", ['car']],
    ['ignores a missing apostrophe', 'dont', ['car']],
    ['ignores accents', 'cafe', ['car']],
    ['ignores the filler words of a question', 'What do I do if caught in my car?', ['car']],
    ['matches a phone number', '13 11 14', ['help']],
    ['matches other scripts', '山火事', ['help']],
    ['matches link text', 'lifeline', ['help']],
    ['does not match link addresses', 'wombat', []],
    ['treats regular expression syntax as punctuation', '(.*[', []],
  ])('%s', (_name, query, expectedIds) => {
    expect(searchArticles(articles, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('parseArticleLink', () => {
  it.each([
    ['https://fire.example/kit', { kind: 'web', url: 'https://fire.example/kit' }],
    ['HTTP://fire.example', { kind: 'web', url: 'HTTP://fire.example' }],
    ['tel:131114', { kind: 'phone', phone: '131114' }],
  ])('accepts %s', (address, expected) => {
    expect(parseArticleLink(address)).toEqual(expected);
  });

  it.each([
    'javascript:alert(1)',
    'javascript://https://fire.example',
    'data:text/html,hello',
    'file:///plan.pdf',
    'saltbush://account',
    '//fire.example',
    'tel:*21*0491570156#',
    '',
  ])('rejects "%s"', (address) => {
    expect(parseArticleLink(address)).toBeNull();
  });
});
