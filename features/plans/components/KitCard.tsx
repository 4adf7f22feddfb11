import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KitItem } from '@/domain/plan';
import { describeKit, hasKitLabel } from '@/domain/plan-summary';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { PressableFade } from '@/shared/components/PressableFade';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { CheckboxRow } from '@/shared/components/SelectionRows';
import { MIN_TARGET_SIZE, SPACING } from '@/shared/constants/layout';

import { SectionCard, Unanswered, type PlanSectionProps } from './SectionCard';

export interface KitCardProps extends PlanSectionProps {
  /** Takes the item's index in `trigger.kitItems`. Without it the items are read-only. */
  onToggleKitItem?: (index: number) => void;
}

interface KitRowProps extends Pick<KitCardProps, 'onToggleKitItem'> {
  kitItem: KitItem;
  index: number;
}

function KitRow({ kitItem: { label, packed }, index, onToggleKitItem }: KitRowProps): ReactElement {
  return onToggleKitItem ? (
    <CheckboxRow title={label} isChecked={packed} onPress={() => onToggleKitItem(index)} />
  ) : (
    <ListRow title={label} subtitle={packed ? 'Packed' : 'Not packed yet'} />
  );
}

export function KitCard({ plan, onEditStep, onToggleKitItem }: KitCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { kitItems } = plan.trigger;
  const labelledItems = kitItems.filter(hasKitLabel);
  const packedCount = labelledItems.filter((kitItem) => kitItem.packed).length;

  return (
    <SectionCard title="Emergency kit" onEdit={() => onEditStep(6, 'kit')}>
      {labelledItems.length === 0 ? (
        <Unanswered text="No kit yet" />
      ) : (
        <View style={styles.content}>
          <PressableFade
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.summary}
          >
            <ProgressBar fraction={packedCount / labelledItems.length} />
            <AppText variant="caption" color="textSecondary" style={styles.count}>
              {describeKit(kitItems)}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          </PressableFade>
          {isExpanded &&
            kitItems.map(
              (kitItem, index) =>
                hasKitLabel(kitItem) && (
                  <KitRow
                    key={index}
                    kitItem={kitItem}
                    index={index}
                    onToggleKitItem={onToggleKitItem}
                  />
                ),
            )}
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { marginBottom: -SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
  },
  count: { flexShrink: 1 },
});
