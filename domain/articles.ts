import type { components } from '@/shared/generated/api';
import { LABELS } from '@/shared/generated/reference';

export type Article = components['schemas']['Article'];
export type ArticleTopic = Article['topic'];

interface TopicGroup {
  topic: ArticleTopic;
  articles: Article[];
}

export const ARTICLE_TOPICS = Object.keys(LABELS.topic) as ArticleTopic[];

/** About 170 words a minute. */
const CHARACTERS_PER_MINUTE = 1000;

export function getReadingMinutes(article: Article): number {
  return Math.max(1, Math.ceil(article.body.length / CHARACTERS_PER_MINUTE));
}

/** The topics that have an article, each with its articles in their given order. */
export function groupArticlesByTopic(articles: readonly Article[]): TopicGroup[] {
  return ARTICLE_TOPICS.map((topic) => ({
    topic,
    articles: articles.filter((article) => article.topic === topic),
  })).filter((group) => group.articles.length > 0);
}
