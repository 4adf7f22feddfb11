import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { TextField } from '@/shared/components/TextField';
import { SPACING } from '@/shared/constants/layout';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton icon="x" label="Clear search" variant="plain" onPress={() => onChangeQuery('')} />
    </View>
  );
  return (
    <TextField
      label="Search articles"
      isLabelHidden
      placeholder="Search articles"
      icon="search"
      role="searchbox"
      autoCapitalize="none"
      enterKeyHint="search"
      value={query}
      onChangeText={onChangeQuery}
      trailing={query !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -SPACING.md } });
