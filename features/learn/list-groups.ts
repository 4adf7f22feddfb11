import { searchArticles } from '@/domain/article-search';
import { groupArticlesByTopic, type Article, type ArticleTopic } from '@/domain/articles';
import type { ListGroup } from '@/shared/components/GroupedList';
import { LABELS } from '@/shared/generated/reference';
import { formatCount } from '@/shared/utils/text';

/** One group for each topic or, with a `query`, one group of ranked results. */
export function getArticleGroups(
  articles: readonly Article[],
  topic: ArticleTopic | null,
  query: string,
): ListGroup<Article>[] {
  const topicArticles = articles.filter((article) => topic === null || article.topic === topic);
  if (query === '') {
    return groupArticlesByTopic(topicArticles).map((group) => ({
      key: group.topic,
      title: LABELS.topic[group.topic],
      data: group.articles,
    }));
  }
  const results = searchArticles(topicArticles, query);
  if (results.length === 0) return [];
  return [{ key: 'results', title: formatCount(results.length, 'result'), data: results }];
}
