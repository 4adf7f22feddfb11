import type { ImageShareOptions, ImageSharer } from '@/shared/types/image-sharer';

interface FakeImageSharer extends ImageSharer {
  sharedImages: ImageShareOptions[];
}

export function createFakeImageSharer(): FakeImageSharer {
  const sharedImages: ImageShareOptions[] = [];
  return {
    sharedImages,
    shareView(_view, options) {
      sharedImages.push(options);
      return Promise.resolve();
    },
  };
}
