import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsGateway } from '@/shared/types/sms';

export const nativeSms: SmsGateway = {
  async composeMessage({ recipients, body }) {
    // Tablets and simulators have no messaging service.
    if (!(await isAvailableAsync())) {
      return 'unavailable';
    }
    await sendSMSAsync(recipients, body);
    return 'opened';
  },
};
