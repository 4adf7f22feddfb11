import type { SmsDraft, SmsGateway } from '@/shared/types/sms';

export interface FakeSms extends SmsGateway {
  drafts: SmsDraft[];
  isAvailable: boolean;
}

export function createFakeSms(): FakeSms {
  const fakeSms: FakeSms = {
    drafts: [],
    isAvailable: true,
    composeMessage(draft) {
      if (!fakeSms.isAvailable) {
        return Promise.resolve('unavailable');
      }
      fakeSms.drafts.push(draft);
      return Promise.resolve('opened');
    },
  };
  return fakeSms;
}
