import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Reminders: undefined;
  Learn: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Wizard: { planId?: string; step?: number; section?: string } | undefined;
  PlanReady: { planId: string };
  PlanDetail: { planId: string };
  RecentlyDeleted: undefined;
  ActionMode: { planId: string; isPractice?: boolean };
  Shelter: { planId?: string; isPractice?: boolean } | undefined;
  SendToFamily: { planId: string };
  ShareStatus: { planId: string };
  ConflictReview: { planId: string };
  Article: { articleId: string };
  SignIn: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's interface.
    interface RootParamList extends RootStackParamList {}
  }
}
