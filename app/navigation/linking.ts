import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/shared/types/navigation';

function parseBoolean(value: string): boolean {
  return value === 'true';
}

/** The address of each screen, in the web account and after `saltbush://` on a phone. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['saltbush://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Reminders: 'reminders', Learn: 'learn', Account: 'account' } },
      Wizard: { path: 'wizard', parse: { step: Number } },
      PlanDetail: 'plans/:planId',
      PlanReady: 'plans/:planId/ready',
      SendToFamily: 'plans/:planId/send',
      ShareStatus: 'plans/:planId/share',
      ConflictReview: 'plans/:planId/conflict',
      ActionMode: { path: 'plans/:planId/action', parse: { isPractice: parseBoolean } },
      Shelter: { path: 'shelter', parse: { isPractice: parseBoolean } },
      Article: 'learn/:articleId',
      RecentlyDeleted: 'recently-deleted',
      SignIn: 'sign-in',
      DeleteAccount: 'account/delete',
      Privacy: 'privacy',
      Credits: 'credits',
    },
  },
};
