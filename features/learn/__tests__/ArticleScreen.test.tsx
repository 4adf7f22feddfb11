import { screen, userEvent } from '@testing-library/react-native';

import type { Article } from '@/domain/articles';
import { NOTICES, STATES } from '@/shared/generated/reference';
import { buildArticle } from '@/test/content-factories';
import { renderWithContent } from '@/test/render-with-content';

async function renderArticle(overrides: Partial<Article> = {}) {
  const article = buildArticle(overrides);
  const phone = await renderWithContent({ path: `/learn/${article.id}`, articles: [article] });
  await screen.findByRole('heading', { name: article.title });
  return phone;
}

test('Markdown headings are headings', async () => {
  await renderArticle({ body: '## What to pack\n\nWater.' });

  expect(screen.getByRole('heading', { name: 'What to pack' })).toBeOnTheScreen();
});

test('a numbered list counts from its first number', async () => {
  await renderArticle({ body: '3. Water\n3. Radio' });

  expect(screen.getAllByText(/^\d\.$/).map(({ props }) => props.children)).toEqual(['3.', '4.']);
});

test('a wrapped paragraph with emphasis reads as one line', async () => {
  await renderArticle({ body: 'Pack **plenty**\nof *water*.' });

  expect(screen.getByText('Pack plenty of water.')).toBeOnTheScreen();
});

test('a web link opens its page', async () => {
  const { services } = await renderArticle({ body: 'See [the list](https://fire.example/list).' });

  await userEvent.press(screen.getByRole('link', { name: 'the list' }));

  expect(services.links.openedUrls).toEqual(['https://fire.example/list']);
});

test('a tel link dials its number', async () => {
  const { services } = await renderArticle({ body: 'Call [13 11 14](tel:131114).' });

  await userEvent.press(screen.getByRole('link', { name: '13 11 14' }));

  expect(services.links.dialledNumbers).toEqual(['131114']);
});

test.each([
  '<script>alert(1)</script>',
  'Some <a href="https://fire.example" onclick="alert(1)">markup</a>',
  '[tap](javascript:alert(1))',
  '[tap](saltbush://account/delete)',
  '<javascript:alert(1)>',
  '![photo](data:image/png;base64,AAAA)',
])('%s stays text', async (body) => {
  await renderArticle({ body, sources: [] });

  expect(screen.getByText(body)).toBeOnTheScreen();
  expect(screen.getByRole('link')).toHaveTextContent(/official site/);
});

test('a remote image is not loaded', async () => {
  await renderArticle({ body: '![photo](https://fire.example/photo.png)' });

  expect(screen.getByText('!photo')).toBeOnTheScreen();
});

test('a source with a javascript: address opens nothing', async () => {
  const sources = [{ title: 'Agency', url: 'javascript:alert(1)' }];
  const { services } = await renderArticle({ sources });

  await userEvent.press(screen.getByRole('link', { name: 'Agency' }));

  expect(services.links.openedUrls).toEqual([]);
});

test('an article ends with the disclaimer, the official link and its sources', async () => {
  const { services } = await renderArticle();

  for (const link of screen.getAllByRole('link')) await userEvent.press(link);

  expect(screen.getByText(NOTICES.disclaimer)).toBeOnTheScreen();
  expect(services.links.openedUrls).toEqual([
    STATES.VIC.warningsSite.url,
    'https://fire.example/kit',
  ]);
});

test.each([
  ['FireDangerRatings', 'Catastrophic', 'A guide only. This isn’t today’s rating.'],
  ['WarningLevels', 'Emergency Warning', 'A guide only. This isn’t a warning.'],
] as const)('the %s graphic says that it is not live', async (graphic, highestLevel, caveat) => {
  await renderArticle({ graphic });

  expect(screen.getByText(highestLevel)).toBeOnTheScreen();
  expect(screen.getByText(caveat)).toBeOnTheScreen();
});

test('an unpublished article leads back to Learn', async () => {
  await renderWithContent({ path: '/learn/withdrawn' });

  await userEvent.press(await screen.findByRole('button', { name: 'See all articles' }));

  expect(await screen.findByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
});
