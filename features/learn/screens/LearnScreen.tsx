import { useDeferredValue, useState, type ReactElement } from 'react';

import type { ArticleTopic } from '@/domain/articles';
import { WeatherSiteRow } from '@/features/official-links';
import { useArticles, useRefreshContentOnFocus } from '@/services/content';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { GroupedList } from '@/shared/components/GroupedList';
import { Screen } from '@/shared/components/Screen';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { ArticleRow } from '../components/ArticleRow';
import { Disclaimer } from '../components/Disclaimer';
import { SearchField } from '../components/SearchField';
import { TopicFilter } from '../components/TopicFilter';
import { getArticleGroups } from '../list-groups';

export function LearnScreen(): ReactElement {
  const articles = useArticles();
  const [topic, setTopic] = useState<ArticleTopic | null>(null);
  const [query, setQuery] = useState('');
  // The field paints each keystroke before the list follows it.
  const searchQuery = useDeferredValue(query.trim());
  const groups = getArticleGroups(articles ?? [], topic, searchQuery);
  useRefreshContentOnFocus();

  function clearFilters(): void {
    setQuery('');
    setTopic(null);
  }

  const header = (
    <>
      <ScreenTitle label="Works offline" title="Learn" />
      <SearchField query={query} onChangeQuery={setQuery} />
      <TopicFilter selectedTopic={topic} onSelect={setTopic} />
    </>
  );
  const emptyState = articles?.length ? (
    <EmptyState icon="search" title="No articles found" message="Try another word or topic.">
      <Button label="Show all articles" variant="tonal" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon="book-open" title="No articles yet" message="New ones will appear here." />
  );

  return (
    <Screen isScrollable={false}>
      <GroupedList
        groups={groups}
        renderRow={(article) => <ArticleRow article={article} />}
        header={header}
        footer={articles && <OfficialWarnings />}
        emptyState={articles ? emptyState : null}
      />
    </Screen>
  );
}

function OfficialWarnings(): ReactElement {
  return (
    <>
      <SectionHeader title="Official warnings" />
      <Disclaimer />
      <RowGroup>
        <WeatherSiteRow />
      </RowGroup>
    </>
  );
}
