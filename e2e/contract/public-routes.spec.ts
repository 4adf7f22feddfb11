import { expect, test } from '@playwright/test';

import articleList from '@/shared/generated/articles.json';
import reminderList from '@/shared/generated/reminders.json';

import { buildError, describeContract } from './fixtures';

describeContract(({ guest }) => {
  test('the health check answers', async () => {
    expect(await guest.get('/health')).toMatchObject({ status: 200, data: { status: 'ok' } });
  });

  test('an unknown route answers in the error format', async () => {
    expect(await guest.get('/warnings')).toMatchObject(buildError(404, 'not_found'));
  });

  for (const [q, expectedPlace] of [
    ['Kinglake VIC 3763', { name: 'Kinglake', state: 'VIC', postcode: '3763' }],
    ['mt macedon', { name: 'Mount Macedon', state: 'VIC', postcode: '3441' }],
  ] as const) {
    test(`place search puts ${expectedPlace.name} first for "${q}"`, async () => {
      const { places } = (await guest.get('/places', { params: { q } })).data;

      expect(places[0]).toEqual({
        ...expectedPlace,
        lat: expect.any(Number),
        lng: expect.any(Number),
      });
    });
  }

  test('the articles include the starter content', async () => {
    const { articles } = (await guest.get('/articles')).data;

    expect(articles).toEqual(expect.arrayContaining(articleList.articles));
  });

  test('the reminders are those of the requested region', async () => {
    const { reminders } = (await guest.get('/reminders?region=NT-North')).data;

    const expectedReminders = reminderList.reminders.filter(({ region }) => region === 'NT-North');
    expect(new Set(reminders)).toEqual(new Set(expectedReminders));
  });

  test('reminders need a known region', async () => {
    expect(await guest.get('/reminders')).toMatchObject(buildError(422, 'validation_failed'));
  });

  for (const path of ['/articles', '/reminders?region=NT-North']) {
    test(`${path} answers 304 to its own ETag`, async () => {
      // Polled, because another test may publish content between the two requests.
      const fetchTwice = async () => {
        const { etag } = (await guest.get(path)).headers;
        return (await guest.get(path, { headers: { 'If-None-Match': etag } })).status;
      };

      await expect.poll(fetchTwice).toBe(304);
    });
  }
});
