import { screen, userEvent } from '@testing-library/react-native';

import { NOTICES } from '@/shared/generated/reference';
import { buildArticle } from '@/test/content-factories';
import { renderWithContent } from '@/test/render-with-content';

const ARTICLES = [
  buildArticle({ title: 'Your kit', body: 'Keep a blanket in the car.' }),
  buildArticle({ id: 'car', topic: 'DuringFire', title: 'Stuck in a car', body: 'Stay low.' }),
];

async function renderLearn() {
  const phone = await renderWithContent({ path: '/learn', articles: ARTICLES });
  await screen.findByText('Your kit');
  return phone;
}

function getListedTitles() {
  return screen.queryAllByText(/^(Your kit|Stuck in a car)$/).map(({ props }) => props.children);
}

test('articles are listed under their topics', async () => {
  await renderLearn();

  expect(screen.getByRole('heading', { name: 'Prepare' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'During a fire' })).toBeOnTheScreen();
  expect(getListedTitles()).toEqual(['Your kit', 'Stuck in a car']);
});

test('a topic narrows the list', async () => {
  await renderLearn();

  await userEvent.press(screen.getByRole('radio', { name: 'During a fire' }));

  expect(getListedTitles()).toEqual(['Stuck in a car']);
});

test('search lists the best match first', async () => {
  await renderLearn();

  await userEvent.type(screen.getByLabelText('Search articles'), 'car');

  expect(screen.getByRole('heading', { name: '2 results' })).toBeOnTheScreen();
  expect(getListedTitles()).toEqual(['Stuck in a car', 'Your kit']);
});

test('a search with no result offers every article again', async () => {
  await renderLearn();
  await userEvent.press(screen.getByRole('radio', { name: 'Prepare' }));
  await userEvent.type(screen.getByLabelText('Search articles'), 'zz');

  await userEvent.press(screen.getByRole('button', { name: 'Show all articles' }));

  expect(getListedTitles()).toEqual(['Your kit', 'Stuck in a car']);
});

test('the clear button empties the search field', async () => {
  await renderLearn();
  await userEvent.type(screen.getByLabelText('Search articles'), 'zz');

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByLabelText('Search articles')).toHaveDisplayValue('');
});

test('a row opens its article', async () => {
  await renderLearn();

  await userEvent.press(screen.getByRole('button', { name: /Stuck in a car/ }));

  expect(await screen.findByText('Stay low.')).toBeOnTheScreen();
});

test('Learn links to the Bureau of Meteorology', async () => {
  const { services } = await renderLearn();

  await userEvent.press(screen.getByRole('link', { name: /Bureau of Meteorology/ }));

  expect(services.links.openedUrls).toEqual([NOTICES.weatherSite.url]);
});

test('500 articles mount only the first rows', async () => {
  const articles = Array.from({ length: 500 }, (_, index) =>
    buildArticle({ id: `${index}`, title: `Article ${index}` }),
  );

  await renderWithContent({ path: '/learn', articles });

  expect((await screen.findAllByText(/^Article \d+$/)).length).toBeLessThan(50);
});

test('an empty library says so', async () => {
  await renderWithContent({ path: '/learn', articles: [] });

  expect(await screen.findByText('No articles yet')).toBeOnTheScreen();
});
