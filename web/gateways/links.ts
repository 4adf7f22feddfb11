import type { Links } from '@/shared/types/links';

export const browserLinks: Links = {
  openWebPage: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener,noreferrer')),
  dialNumber: (digits) => Promise.resolve(location.assign(`tel:${digits}`)),
};
