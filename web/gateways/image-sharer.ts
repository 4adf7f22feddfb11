import type { ImageSharer } from '@/shared/types/image-sharer';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

async function openShareSheet(shareData: ShareData): Promise<void> {
  try {
    await navigator.share(shareData);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

/** Opens the share sheet, or downloads the image in a browser that cannot share files. */
export const imageSharer: ImageSharer = {
  async shareView(view, { baseName, text }) {
    // Imported on demand, because its canvas renderer would slow every page load.
    const { captureRef } = await import('react-native-view-shot');
    const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
    const blob = await (await fetch(dataUri)).blob();
    const file = new File([blob], `${baseName}.png`, { type: blob.type });

    if ('canShare' in navigator && navigator.canShare({ files: [file] })) {
      await openShareSheet({ files: [file], text });
    } else {
      downloadFile(dataUri, file.name);
    }
  },
};
