import type { Links } from '@/shared/types/links';

export interface FakeLinks extends Links {
  openedUrls: string[];
  dialledNumbers: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  const dialledNumbers: string[] = [];
  return {
    openedUrls,
    dialledNumbers,
    openWebPage: (url) => Promise.resolve(void openedUrls.push(url)),
    dialNumber: (digits) => Promise.resolve(void dialledNumbers.push(digits)),
  };
}
