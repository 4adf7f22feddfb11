import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

interface QuestionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

function QuestionDetail({ detail }: Pick<QuestionProps, 'detail'>): ReactElement | null {
  if (!detail) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {detail}
    </AppText>
  );
}

/** A headed question with its controls below. */
export function QuestionSection({
  title,
  detail,
  onLayout,
  children,
}: QuestionProps & Pick<ViewProps, 'onLayout'>): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.section}>
      <View>
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
        <QuestionDetail detail={detail} />
      </View>
      {children}
    </View>
  );
}

export interface QuestionRowProps extends QuestionProps {
  /** A longer explanation, which takes the row's full width. */
  note?: ReactNode;
}

/** A row of a `RowGroup`, with its control beside the question, or below it in large text. */
export function QuestionRow({ title, detail, note, children }: QuestionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const question = (
    <View style={!isLargeText && styles.text}>
      <AppText weight="medium">{title}</AppText>
      <QuestionDetail detail={detail} />
    </View>
  );
  const explanation = typeof note === 'string' ? <QuestionDetail detail={note} /> : note;

  if (isLargeText) {
    return (
      <View style={styles.row}>
        {question}
        {explanation}
        {children}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.sideBySide}>
        {question}
        {children}
      </View>
      {explanation}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.md },
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
