import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSession } from '@/services/session';
import { Banner } from '@/shared/components/Banner';

/** Prompts for sign-in after the server has refused the session. Otherwise it renders nothing. */
export function SessionBanner(): ReactElement | null {
  const navigation = useNavigation();
  if (useSession().status !== 'expired') return null;
  return (
    <Banner
      tone="caution"
      icon="log-in"
      title="Sign in again to keep syncing"
      message="Your plans are still here, and you can still change them."
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
