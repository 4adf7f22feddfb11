import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { contactPicker } from '../contact-picker';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', EMAILS: 'emails' },
  requestPermissionsAsync: jest.fn(),
}));

const presentPicker = Contact.presentPicker as jest.Mock;
const requestPermissions = requestPermissionsAsync as jest.Mock;

beforeEach(() => {
  presentPicker.mockReset();
  requestPermissions.mockResolvedValue({ granted: true });
});

test('returns the picked contact’s name and email addresses', async () => {
  const emails = [{ id: '1', address: 'june@example.com' }, { id: '2' }];
  presentPicker.mockResolvedValue({ getDetails: async () => ({ fullName: 'June', emails }) });

  expect(await contactPicker.pickContact()).toEqual({
    outcome: 'picked',
    name: 'June',
    emails: ['june@example.com'],
  });
});

test('returns an empty name for a contact that has none', async () => {
  presentPicker.mockResolvedValue({ getDetails: async () => ({ fullName: null, emails: [] }) });

  expect(await contactPicker.pickContact()).toEqual({ outcome: 'picked', name: '', emails: [] });
});

test('reports a dismissed picker as cancelled', async () => {
  presentPicker.mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toEqual({ outcome: 'cancelled' });
});

test('does not open the picker when permission is denied', async () => {
  requestPermissions.mockResolvedValue({ granted: false });

  expect(await contactPicker.pickContact()).toEqual({ outcome: 'denied' });
  expect(presentPicker).not.toHaveBeenCalled();
});
