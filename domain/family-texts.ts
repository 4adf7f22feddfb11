import { NOTICES } from '@/shared/generated/reference';

import { getDialDigits, isValidPhone } from './phone';
import type { Contact, Destination, Plan } from './plan';
import { describeAddress, joinParts } from './plan-summary';

export interface FamilyText {
  kind: 'leaving' | 'arrived' | 'sheltering';
  label: string;
  body: string;
}

function endSentence(text: string): string {
  const trimmedText = text.trim();
  return /[.!?]$/.test(trimmedText) ? trimmedText : `${trimmedText}.`;
}

function buildTravelTexts({ name, route }: Destination): FamilyText[] {
  const routeSentence = route.trim() && ` Route: ${endSentence(route)}`;
  return [
    {
      kind: 'leaving',
      label: `Leaving for ${name}`,
      body: `Leaving for ${endSentence(name)}${routeSentence}`,
    },
    { kind: 'arrived', label: `Arrived at ${name}`, body: `Arrived at ${endSentence(name)}` },
  ];
}

function buildShelteringText({ property, trigger }: Plan): FamilyText {
  // The label defaults to the town, and means little to a reader who has the street address.
  const hasOwnLabel = !property.address && property.label !== property.locality;
  const location =
    joinParts([hasOwnLabel && property.label, describeAddress(property)], ', ') ?? 'our place';
  const backupSentence = trigger.backupShelter
    ? ` Backup shelter: ${endSentence(trigger.backupShelter)}`
    : '';
  return {
    kind: 'sheltering',
    label: `Sheltering at ${property.label ?? property.locality ?? 'our place'}`,
    body: `Sheltering at ${endSentence(location)}${backupSentence}`,
  };
}

/** Marks both ends, because a lock-screen preview shows the start and a split SMS may lose it. */
function markAsPractice(text: FamilyText): FamilyText {
  return { ...text, body: `Practice only. This is not real. ${text.body} (Practice only)` };
}

/** Without a `destination`, only the sheltering text is returned. */
export function buildFamilyTexts(
  plan: Plan,
  destination: Destination | undefined,
  isPractice: boolean,
): FamilyText[] {
  const texts = [...(destination ? buildTravelTexts(destination) : []), buildShelteringText(plan)];
  return isPractice ? texts.map(markAsPractice) : texts;
}

/** Omits the emergency number, which cannot receive a text. */
export function getTextableContacts({ contacts }: Plan): Contact[] {
  return contacts.filter(
    ({ phone }) => isValidPhone(phone) && getDialDigits(phone) !== NOTICES.emergencyNumber,
  );
}
