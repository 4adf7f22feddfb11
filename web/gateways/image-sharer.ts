import type { ImageSharer } from '@/shared/types/image-sharer';

/** A desktop's own pixel ratio of 1 would give a card that looks blurred on a phone. */
const CAPTURE_SCALE = 3;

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
    // Imported on demand, because it would slow every page load.
    const { default: html2canvas } = await import('html2canvas');
    // In a browser, the ref of a `View` is its element.
    const canvas = await html2canvas(view as unknown as HTMLElement, { scale: CAPTURE_SCALE });
    const dataUri = canvas.toDataURL('image/png');
    const blob = await (await fetch(dataUri)).blob();
    const file = new File([blob], `${baseName}.png`, { type: blob.type });

    if ('canShare' in navigator && navigator.canShare({ files: [file] })) {
      await openShareSheet({ files: [file], text });
    } else {
      downloadFile(dataUri, file.name);
    }
  },
};
