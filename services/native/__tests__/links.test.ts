import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { nativeLinks } from '../links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a page opens in the in-app browser', async () => {
  await nativeLinks.openWebPage('https://emergency.vic.gov.au/');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://emergency.vic.gov.au/');
});

test('a number opens the dialler', async () => {
  await nativeLinks.dialNumber('+61491570156');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+61491570156');
});

test('dialling rejects on a device without a dialler', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(nativeLinks.dialNumber('000')).rejects.toThrow('Unable to open URL');
});
