import type { ReactElement } from 'react';

import type { Article } from '@/domain/articles';
import { RowGroup } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { formatDayWithYear } from '@/shared/utils/dates';

import { useOpenArticleLink } from '../hooks/useOpenArticleLink';

export function ArticleSources({ article }: { article: Article }): ReactElement {
  const openLink = useOpenArticleLink();
  return (
    <>
      <SectionHeader title="Sources" detail={`Updated ${formatDayWithYear(article.updatedAt)}`} />
      <RowGroup>
        {article.sources.map((source, index) => (
          <ListRow
            key={index}
            role="link"
            title={source.title}
            trailing={<Icon name="external-link" size={18} color="textSecondary" />}
            onPress={() => openLink(source.url)}
          />
        ))}
      </RowGroup>
    </>
  );
}
