import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '@/shared/types/contact-picker';

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an id, and reading that contact's fields needs the permission.
    const permission = await requestPermissionsAsync();
    if (!permission.granted) return { outcome: 'denied' };

    const contact = await Contact.presentPicker();
    if (!contact) return { outcome: 'cancelled' };

    const details = await contact.getDetails([ContactField.FULL_NAME, ContactField.EMAILS]);
    return {
      outcome: 'picked',
      name: details.fullName ?? '',
      emails: details.emails.flatMap((email) => email.address ?? []),
    };
  },
};
