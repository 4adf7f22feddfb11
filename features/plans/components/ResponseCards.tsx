import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isValidPhone } from '@/domain/phone';
import { getNamedDestinations, type Contact, type Destination } from '@/domain/plan';
import {
  getContactName,
  getListedContacts,
  getTriggerHeading,
  joinParts,
} from '@/domain/plan-summary';
import { useLinks } from '@/features/official-links';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RADII, SPACING } from '@/shared/constants/layout';
import { NOTICES } from '@/shared/generated/reference';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { LabelledAnswer, SectionCard, Unanswered, type PlanSectionProps } from './SectionCard';

export function TriggerCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const { leaveWhen } = plan.trigger;
  return (
    <SectionCard title={getTriggerHeading(plan)} onEdit={() => onEditStep(6)}>
      {leaveWhen ? <AppText variant="heading">{leaveWhen}</AppText> : <Unanswered />}
      <AppText variant="caption" color="textSecondary">
        {NOTICES.checkRating}
      </AppText>
    </SectionCard>
  );
}

function DestinationRow({
  destination,
  rank,
}: {
  destination: Destination;
  rank: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.destination}>
      <View style={styles.rank}>
        <AppText weight="bold" color="accent">
          {rank}
        </AppText>
      </View>
      <View style={styles.destinationText}>
        <AppText weight="semibold">{destination.name}</AppText>
        {destination.route ? (
          <AppText variant="caption" color="textSecondary">
            {destination.route}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function DestinationsCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const destinations = getNamedDestinations(plan);
  return (
    <SectionCard title="Places to go" onEdit={() => onEditStep(6, 'destinations')}>
      {destinations.length === 0 && <Unanswered text="No places yet" />}
      {destinations.map((destination, index) => (
        <DestinationRow key={destination.id} destination={destination} rank={index + 1} />
      ))}
      <LabelledAnswer label="How we’ll leave" text={plan.trigger.transportPlan} />
    </SectionCard>
  );
}

export function BackupShelterCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const { backupShelter } = plan.trigger;
  return (
    <SectionCard title="If it’s too late to leave" onEdit={() => onEditStep(6, 'shelter')}>
      {backupShelter ? (
        <AppText>{backupShelter}</AppText>
      ) : (
        <Unanswered text="No backup shelter yet" />
      )}
    </SectionCard>
  );
}

function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { callNumber } = useLinks();
  const name = getContactName(contact);
  const subtitle = joinParts([contact.phone, contact.role]) ?? undefined;
  if (!isValidPhone(contact.phone)) return <ListRow title={name} subtitle={subtitle} />;
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      aria-label={`Call ${name}, ${subtitle}`}
      trailing={<Icon name="phone" color="accent" />}
      onPress={() => callNumber(contact.phone)}
    />
  );
}

export function ContactsCard({ plan, onEditStep }: PlanSectionProps): ReactElement {
  const styles = useStyles();
  const contacts = getListedContacts(plan);
  return (
    <SectionCard title="Contacts" onEdit={() => onEditStep(6, 'contacts')}>
      {contacts.length === 0 ? (
        <Unanswered text="No contacts yet" />
      ) : (
        <View style={styles.contacts}>
          {contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </View>
      )}
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  destination: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  rank: {
    minWidth: 32,
    minHeight: 32,
    marginTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: colors.accentContainer,
  },
  destinationText: { flex: 1, alignSelf: 'center' },
  contacts: { marginBottom: -SPACING.md },
}));
