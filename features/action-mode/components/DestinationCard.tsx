import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNamedDestinations, type Plan } from '@/domain/plan';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/layout';

import { ChoiceButton } from './ChoiceButton';
import { TextFamilyButton } from './TextFamilyButton';

const GENERAL_DESTINATION = 'Family or friends in a low-risk area, or a large town';

export function DestinationCard({
  plan,
  isPractice,
}: {
  plan: Plan;
  isPractice: boolean;
}): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const destinations = getNamedDestinations(plan);
  const destination = destinations.find(({ id }) => id === selectedId) ?? destinations.at(0);
  const { transportPlan } = plan.trigger;

  return (
    <Card style={styles.card}>
      <AppText weight="semibold" color="textSecondary" headingLevel={2}>
        Go to
      </AppText>
      <AppText variant="title">{destination?.name ?? GENERAL_DESTINATION}</AppText>
      {destination?.route ? <AppText variant="lead">{destination.route}</AppText> : null}
      {transportPlan ? (
        <AppText variant="lead" color="textSecondary">
          {transportPlan}
        </AppText>
      ) : null}
      {destination && (
        <View style={styles.actions}>
          <TextFamilyButton
            plan={plan}
            destination={destination}
            isPractice={isPractice}
            style={styles.action}
          />
          <ChoiceButton
            label="Other places"
            sheetTitle="Where are you going?"
            options={destinations.map(({ id, name, route }) => ({
              id,
              title: name,
              detail: route,
            }))}
            selectedId={destination.id}
            onSelect={setSelectedId}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, marginTop: SPACING.sm },
});
