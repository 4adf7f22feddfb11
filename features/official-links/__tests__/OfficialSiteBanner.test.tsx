import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

async function pressBanner() {
  await userEvent.press(screen.getByRole('link', { name: /For warnings, use the official site/ }));
}

test('the link follows the region', async () => {
  const { services } = await renderApp({ settings: { region: 'NT-Central' } });

  await pressBanner();

  expect(services.links.openedUrls).toEqual(['https://securent.nt.gov.au/']);
});

test('a page that cannot open shows its address', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.links, 'openWebPage').mockRejectedValue(new Error('No browser'));

  await pressBanner();

  expect(await screen.findByText('Couldn’t open https://emergency.vic.gov.au/')).toBeOnTheScreen();
});
