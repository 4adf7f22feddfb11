import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ARTICLE_TOPICS, type ArticleTopic } from '@/domain/articles';
import { Chip } from '@/shared/components/Chip';
import { SPACING } from '@/shared/constants/layout';
import { LABELS } from '@/shared/generated/reference';

interface TopicFilterProps {
  /** Null for all topics. */
  selectedTopic: ArticleTopic | null;
  onSelect: (topic: ArticleTopic | null) => void;
}

export function TopicFilter({ selectedTopic, onSelect }: TopicFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label="Topic" style={styles.chips}>
        {[null, ...ARTICLE_TOPICS].map((topic) => (
          <Chip
            key={topic}
            label={topic ? LABELS.topic[topic] : 'All'}
            isSelected={topic === selectedTopic}
            onPress={() => onSelect(topic)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.gutter },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
