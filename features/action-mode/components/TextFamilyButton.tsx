import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { buildFamilyTexts, getTextableContacts, type FamilyText } from '@/domain/family-texts';
import { getDialDigits, isLikelyMobile } from '@/domain/phone';
import type { Destination, Plan } from '@/domain/plan';
import { getContactName } from '@/domain/plan-summary';
import { useServices } from '@/services/services-context';
import { Button } from '@/shared/components/Button';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { CheckboxRow } from '@/shared/components/SelectionRows';
import { Sheet } from '@/shared/components/Sheet';
import { showErrorMessage } from '@/shared/utils/messages';

import { toggleId } from '../toggle-id';

interface TextFamilyButtonProps {
  plan: Plan;
  /** Without it, only the sheltering text is offered. */
  destination?: Destination;
  isPractice: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Offers prefilled texts to the plan's contacts. Renders nothing on a device without SMS. */
export function TextFamilyButton({
  plan,
  destination,
  isPractice,
  style,
}: TextFamilyButtonProps): ReactElement | null {
  const { sms } = useServices();
  const contacts = getTextableContacts(plan);
  const [isOpen, setIsOpen] = useState(false);
  const [recipientIds, setRecipientIds] = useState(() =>
    contacts.filter(({ phone }) => isLikelyMobile(phone)).map(({ id }) => id),
  );
  if (!sms) return null;

  const composeText = async ({ body }: FamilyText): Promise<void> => {
    setIsOpen(false);
    const recipients = contacts
      .filter(({ id }) => recipientIds.includes(id))
      .map(({ phone }) => getDialDigits(phone));
    const result = await sms.composeMessage({ recipients, body }).catch(() => 'unavailable');
    if (result === 'unavailable') showErrorMessage('This device can’t send texts. Try calling.');
  };

  return (
    <>
      <Button
        label="Text family"
        icon="message-circle"
        size="large"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={isPractice ? 'Send a practice text' : 'Text family'}
        message={isPractice ? 'It will start with “Practice only”.' : 'You can edit it first.'}
      >
        {buildFamilyTexts(plan, destination, isPractice).map((text) => (
          <Button
            key={text.kind}
            label={text.label}
            variant="tonal"
            size="large"
            onPress={() => void composeText(text)}
          />
        ))}
        {contacts.length > 0 && (
          <View>
            <SectionHeader title="Send to" />
            {contacts.map((contact) => (
              <CheckboxRow
                key={contact.id}
                title={getContactName(contact)}
                subtitle={
                  isLikelyMobile(contact.phone)
                    ? contact.phone
                    : `${contact.phone} · May not get texts`
                }
                isChecked={recipientIds.includes(contact.id)}
                onPress={() => setRecipientIds(toggleId(recipientIds, contact.id))}
              />
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}
