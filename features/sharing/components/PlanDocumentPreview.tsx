import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/domain/plan';
import { joinParts } from '@/domain/plan-summary';
import { useSettings } from '@/services/settings';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';

import {
  createDetailSections,
  createFridgeSections,
  type DocumentRow,
  type DocumentRowStyle,
} from '../plan-document';

const ROW_TEXT_PROPS: Record<DocumentRowStyle, AppTextProps> = {
  title: { variant: 'title' },
  lead: { variant: 'heading' },
  strong: { weight: 'semibold' },
  body: {},
  note: { color: 'textSecondary' },
};

function formatRow({ marker, text, trailingText }: DocumentRow): string {
  const markedText = marker ? `${marker}  ${text}` : text;
  return joinParts([markedText, trailingText ?? null]) ?? '';
}

export function PlanDocumentPreview({ plan }: { plan: Plan }): ReactElement {
  const { region } = useSettings();
  const sections = [...createFridgeSections(plan, region), ...createDetailSections(plan)];
  return (
    <RowGroup>
      {sections.map(({ heading, rows }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="label" color="textSecondary" headingLevel={3}>
            {heading}
          </AppText>
          {rows.map((row, index) => (
            <AppText key={index} {...ROW_TEXT_PROPS[row.style]}>
              {formatRow(row)}
            </AppText>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
