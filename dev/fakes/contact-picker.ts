import type { ContactPicker, ContactPickResult } from '@/shared/types/contact-picker';

export interface FakeContactPicker extends ContactPicker {
  /** What the next `pickContact` call resolves to. */
  nextResult: ContactPickResult;
}

export function createFakeContactPicker(): FakeContactPicker {
  const picker: FakeContactPicker = {
    nextResult: { outcome: 'picked', name: 'June Walker', emails: ['june.walker@example.com'] },
    pickContact: () => Promise.resolve(picker.nextResult),
  };
  return picker;
}
