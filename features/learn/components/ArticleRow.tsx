import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getReadingMinutes, type Article, type ArticleTopic } from '@/domain/articles';
import { ListRow } from '@/shared/components/ListRow';
import type { Tone } from '@/shared/constants/colors';

interface ArticleRowProps {
  article: Article;
  /** Shows the summary in place of the reading time. */
  isSearchResult: boolean;
}

const TOPIC_TONES: Record<ArticleTopic, Tone> = {
  Prepare: 'accent',
  DuringFire: 'caution',
  AfterFire: 'neutral',
  UnderstandingWarnings: 'info',
};

export function ArticleRow({ article, isSearchResult }: ArticleRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={article.icon}
      tone={TOPIC_TONES[article.topic]}
      title={article.title}
      subtitle={isSearchResult ? article.summary : `${getReadingMinutes(article)} min read`}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}
