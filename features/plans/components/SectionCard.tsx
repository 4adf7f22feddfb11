import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan, WizardStep } from '@/domain/plan';
import type { StepSection } from '@/domain/progress';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { PressableFade } from '@/shared/components/PressableFade';
import { MIN_TARGET_SIZE, SPACING } from '@/shared/constants/layout';

export interface PlanSectionProps {
  plan: Plan;
  onEditStep: (step: WizardStep, section?: StepSection) => void;
}

interface SectionCardProps {
  title: string;
  onEdit: () => void;
  children: ReactNode;
}

export function SectionCard({ title, onEdit, children }: SectionCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
        <PressableFade aria-label={`Edit: ${title}`} onPress={() => onEdit()} style={styles.edit}>
          <AppText variant="caption" weight="semibold" color="accent">
            Edit
          </AppText>
        </PressableFade>
      </View>
      {children}
    </Card>
  );
}

export function Unanswered({ text = 'Not answered yet' }: { text?: string }): ReactElement {
  return <AppText color="textSecondary">{text}</AppText>;
}

/** A secondary answer under its own caption. Renders nothing when `text` is null. */
export function LabelledAnswer({ label, text }: { label: string; text: string | null }): ReactNode {
  return text ? (
    <View style={styles.answer}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  // The negative margins let the Edit target reach 44 points inside the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.lg,
  },
  answer: { paddingTop: SPACING.xs },
  title: { flex: 1, paddingVertical: SPACING.md },
  edit: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
