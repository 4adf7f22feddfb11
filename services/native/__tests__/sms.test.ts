import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import { nativeSms } from '../sms';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const DRAFT = { recipients: ['0491570156', '+447700900123'], body: 'Leaving for Preston.' };

describe('nativeSms', () => {
  beforeEach(() => jest.resetAllMocks());

  it('opens the composer with the recipients and the body', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    await expect(nativeSms.composeMessage(DRAFT)).resolves.toBe('opened');
    expect(sendSMSAsync).toHaveBeenCalledWith(DRAFT.recipients, DRAFT.body);
  });

  it('reports a device with no messaging service', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(nativeSms.composeMessage(DRAFT)).resolves.toBe('unavailable');
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });
});
