import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { mockAppState } from '@/test/app-state';
import { buildArticle, buildReminder } from '@/test/content-factories';
import { createTestPhone, launchApp } from '@/test/render-app';
import { renderWithContent } from '@/test/render-with-content';

const setAppState = mockAppState();

const SNAPSHOT_ARTICLE_TITLE = 'When to leave';
const FIRST_ARTICLE = buildArticle({ title: 'First edition' });
const SECOND_ARTICLE = buildArticle({ title: 'Second edition' });

async function renderFirstEdition(email?: string) {
  const phone = await renderWithContent({ path: '/learn', articles: [FIRST_ARTICLE], email });
  await screen.findByText('First edition');
  return phone;
}

describe.each(['2027-01-10T00:00:00Z', '2030-01-10T00:00:00Z'])(
  'offline first launch, %s',
  (time) => {
    async function launchOffline(path: string) {
      const phone = await createTestPhone({ time });
      phone.setOffline(true);
      await launchApp(phone.services, path);
    }

    it('fills Reminders from the snapshot', async () => {
      await launchOffline('/reminders');

      expect(await screen.findByText('Check the gutters again')).toBeOnTheScreen();
    });

    it('fills Learn from the snapshot', async () => {
      await launchOffline('/learn');

      expect(await screen.findByText(SNAPSHOT_ARTICLE_TITLE)).toBeOnTheScreen();
    });
  },
);

describe('the cache', () => {
  it('replaces the snapshot after an offline restart', async () => {
    const phone = await renderFirstEdition();
    screen.unmount();

    phone.setOffline(true);
    await launchApp(phone.services, '/learn');

    expect(await screen.findByText('First edition')).toBeOnTheScreen();
    expect(screen.queryByText(SNAPSHOT_ARTICLE_TITLE)).not.toBeOnTheScreen();
  });

  it('is revalidated with a 304 when nothing has changed', async () => {
    const { services } = await renderFirstEdition();
    screen.unmount();
    const statuses: Record<string, number> = {};
    const httpAdapter: AxiosAdapter = async (config) => {
      const response = await services.httpAdapter(config);
      statuses[config.url!] = response.status;
      return response;
    };

    await launchApp({ ...services, httpAdapter }, '/learn');

    await waitFor(() => expect(statuses).toEqual({ '/articles': 304, '/reminders': 304 }));
    expect(await screen.findByText('First edition')).toBeOnTheScreen();
  });

  it('falls back to the snapshot when it is unreadable', async () => {
    const phone = await createTestPhone();
    await phone.services.keyValueStore.setItem('content.articles.v1', '{"items": [');
    phone.setOffline(true);

    await launchApp(phone.services, '/learn');

    expect(await screen.findByText(SNAPSHOT_ARTICLE_TITLE)).toBeOnTheScreen();
  });
});

describe('new content arrives', () => {
  it('by socket for a signed-in user', async () => {
    const { api } = await renderFirstEdition('kim@example.com');

    await act(async () => api.publishContent({ articles: [SECOND_ARTICLE] }));

    expect(await screen.findByText('Second edition')).toBeOnTheScreen();
  });

  it('on tab focus for a guest', async () => {
    const { api } = await renderFirstEdition();
    api.publishContent({ reminders: [buildReminder({ title: 'A new job' })] });

    await userEvent.press(screen.getByRole('tab', { name: 'Reminders' }));

    expect(await screen.findByText('A new job')).toBeOnTheScreen();
  });

  it('on foreground', async () => {
    const { api } = await renderFirstEdition();
    api.publishContent({ articles: [SECOND_ARTICLE] });

    await setAppState('active');

    expect(await screen.findByText('Second edition')).toBeOnTheScreen();
  });

  it('on reconnection', async () => {
    const phone = await renderFirstEdition();
    await act(async () => phone.setOffline(true));
    phone.api.publishContent({ articles: [SECOND_ARTICLE] });

    await act(async () => phone.setOffline(false));

    expect(await screen.findByText('Second edition')).toBeOnTheScreen();
  });
});
