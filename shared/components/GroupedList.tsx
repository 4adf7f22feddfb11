import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { Divider } from './Card';
import { screenStyles } from './Screen';
import { SectionHeader } from './SectionHeader';
import { RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

export interface ListGroup<Item> {
  key: string;
  title: string;
  detail?: string;
  data: Item[];
}

interface GroupedListProps<Item> {
  groups: ListGroup<Item>[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  footer?: ReactElement | null;
  emptyState: ReactElement | null;
}

/** In screens of content, counting the visible one. The default of 21 mounts some 250 rows. */
const WINDOW_SIZE = 5;

/** A virtualised list whose groups look like `RowGroup`s, for a `Screen` that does not scroll. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  header,
  footer,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<SectionList<Item, ListGroup<Item>>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      sections={groups}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.groupHeader}>
          <SectionHeader title={section.title} detail={section.detail} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={<View style={styles.stack}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer && <View style={[styles.stack, styles.footer]}>{footer}</View>}
      contentContainerStyle={[screenStyles.content, styles.content]}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={WINDOW_SIZE}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0 },
  stack: { gap: SPACING.md },
  footer: { paddingTop: SPACING.md },
  groupHeader: { paddingVertical: SPACING.md },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
