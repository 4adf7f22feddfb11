type ArticleLink = { kind: 'web'; url: string } | { kind: 'phone'; phone: string };

/** Null for any address that an article may not open, such as `javascript:` or another app's. */
export function parseArticleLink(address: string): ArticleLink | null {
  if (/^https?:\/\//i.test(address)) return { kind: 'web', url: address };
  if (/^tel:\+?[\d().-]+$/i.test(address)) {
    return { kind: 'phone', phone: address.slice('tel:'.length) };
  }
  return null;
}
