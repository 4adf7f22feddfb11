import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Links } from '@/shared/types/links';

export const nativeLinks: Links = {
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  async dialNumber(digits) {
    await Linking.openURL(`tel:${digits}`);
  },
};
