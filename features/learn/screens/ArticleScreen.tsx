import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getReadingMinutes, type Article } from '@/domain/articles';
import { useArticles } from '@/services/content';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { LABELS } from '@/shared/generated/reference';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import type { RootScreenProps } from '@/shared/types/navigation';

import { ArticleBody } from '../components/ArticleBody';
import { ArticleSources } from '../components/ArticleSources';
import { Disclaimer } from '../components/Disclaimer';
import { FireDangerRatingsGraphic } from '../components/FireDangerRatingsGraphic';
import { WarningLevelsGraphic } from '../components/WarningLevelsGraphic';

export function ArticleScreen({ route }: RootScreenProps<'Article'>): ReactElement {
  const articles = useArticles();
  const article = articles?.find(({ id }) => id === route.params.articleId);
  const caption = article && `${getReadingMinutes(article)} min read`;

  return (
    <Screen header={<ScreenHeader caption={caption} />}>
      {article && <ArticleContent article={article} />}
      {articles && !article && <MissingArticle />}
    </Screen>
  );
}

function ArticleContent({ article }: { article: Article }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <ScreenTitle
        label={LABELS.topic[article.topic]}
        title={article.title}
        variant={isLargeText ? 'title' : 'display'}
        description={article.summary}
      />
      {article.graphic === 'FireDangerRatings' && <FireDangerRatingsGraphic />}
      {article.graphic === 'WarningLevels' && <WarningLevelsGraphic />}
      <ArticleBody markdown={article.body} />
      <Divider />
      <Disclaimer />
      <ArticleSources article={article} />
    </>
  );
}

function MissingArticle(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="book-open"
      title="This article isn’t available"
      message="It may have been replaced with newer advice."
    >
      <Button
        label="See all articles"
        onPress={() => navigation.navigate('Tabs', { screen: 'Learn' }, { pop: true })}
      />
    </EmptyState>
  );
}
