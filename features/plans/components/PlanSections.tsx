import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEffectiveDecision } from '@/domain/eligibility';
import { AfterFirstPaint } from '@/shared/components/AfterFirstPaint';
import { SPACING } from '@/shared/constants/layout';

import {
  AssessmentCard,
  DecisionCard,
  HouseholdCard,
  PropertyCard,
  ScenarioCard,
} from './BackgroundCards';
import { KitCard, type KitCardProps } from './KitCard';
import { BackupShelterCard, ContactsCard, DestinationsCard, TriggerCard } from './ResponseCards';

interface PlanSectionsProps extends KitCardProps {
  /** Shown between what the household will do and the answers that led to it. */
  children?: ReactNode;
}

/** Every section of a plan as a card, the most urgent first. */
export function PlanSections({
  onToggleKitItem,
  children,
  ...sectionProps
}: PlanSectionsProps): ReactElement {
  // A defend plan leads with its decision, because that card holds the cautions.
  const isDefending = getEffectiveDecision(sectionProps.plan) === 'StayAndDefend';
  return (
    <View style={styles.sections}>
      {isDefending && <DecisionCard {...sectionProps} />}
      <TriggerCard {...sectionProps} />
      <DestinationsCard {...sectionProps} />
      <KitCard {...sectionProps} onToggleKitItem={onToggleKitItem} />
      <AfterFirstPaint>
        <ContactsCard {...sectionProps} />
        <BackupShelterCard {...sectionProps} />
        {children}
        <HouseholdCard {...sectionProps} />
        <PropertyCard {...sectionProps} />
        <AssessmentCard {...sectionProps} />
        {!isDefending && <DecisionCard {...sectionProps} />}
        <ScenarioCard {...sectionProps} />
      </AfterFirstPaint>
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.md } });
