import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isValidPhone } from '@/domain/phone';
import type { Contact } from '@/domain/plan';
import { getContactName, joinParts } from '@/domain/plan-summary';
import { useLinks } from '@/features/official-links';
import { IconTile } from '@/shared/components/IconTile';

import { ActionHeading } from './ActionHeading';
import { LargeRow } from './LargeRow';

export function ContactList({ contacts }: { contacts: Contact[] }): ReactElement | null {
  const { callNumber } = useLinks();
  const callableContacts = contacts.filter(({ phone }) => isValidPhone(phone));
  if (callableContacts.length === 0) return null;
  return (
    <View>
      <ActionHeading title="People to call" />
      {callableContacts.map((contact) => (
        <LargeRow
          key={contact.id}
          title={`Call ${getContactName(contact)}`}
          detail={joinParts([contact.phone, contact.role])}
          leading={<IconTile icon="phone" />}
          onPress={() => callNumber(contact.phone)}
        />
      ))}
    </View>
  );
}
