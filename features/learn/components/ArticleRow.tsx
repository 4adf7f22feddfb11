import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Article, ArticleTopic } from '@/domain/articles';
import { ListRow } from '@/shared/components/ListRow';
import type { Tone } from '@/shared/constants/colors';

const TOPIC_TONES: Record<ArticleTopic, Tone> = {
  Prepare: 'accent',
  DuringFire: 'caution',
  AfterFire: 'neutral',
  UnderstandingWarnings: 'info',
};

export function ArticleRow({ article }: { article: Article }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={article.icon}
      tone={TOPIC_TONES[article.topic]}
      title={article.title}
      subtitle={article.summary}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    />
  );
}
