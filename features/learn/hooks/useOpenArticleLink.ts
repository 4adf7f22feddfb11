import { parseArticleLink } from '@/domain/article-links';
import { useLinks } from '@/features/official-links';

export function useOpenArticleLink(): (address: string) => void {
  const { callNumber, openWebPage } = useLinks();
  return (address) => {
    const link = parseArticleLink(address);
    if (link?.kind === 'web') openWebPage(link.url);
    if (link?.kind === 'phone') callNumber(link.phone);
  };
}
