import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharer } from '@/shared/types/image-sharer';

import { prepareExportFile } from './export-files';

export const imageSharer: ImageSharer = {
  async shareView(view, { baseName, text }) {
    // view-shot's own temporary file has a random name, and on iOS a path with no URI scheme.
    const base64Png = await captureRef(view, { format: 'png', result: 'base64' });
    const file = prepareExportFile(`${baseName}.png`);
    file.write(base64Png, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: text });
  },
};
