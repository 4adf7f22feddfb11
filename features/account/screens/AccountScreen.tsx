import type { ReactElement } from 'react';

import { useSession } from '@/services/session';
import { Screen } from '@/shared/components/Screen';
import { ScreenTitle } from '@/shared/components/ScreenTitle';

import { AboutSection } from '../components/AboutSection';
import { GuestCard } from '../components/GuestCard';
import { ProfileGroup } from '../components/ProfileGroup';
import { SessionBanner } from '../components/SessionBanner';
import { SessionSection } from '../components/SessionSection';
import { SettingsSection } from '../components/SettingsSection';
import { WarningsSection } from '../components/WarningsSection';

const STATUS_LABELS = {
  guest: 'Guest',
  signedIn: 'Signed in',
  expired: 'Sync paused',
  accountDeleted: 'Deleted',
};

export function AccountScreen(): ReactElement {
  const { status, user } = useSession();
  return (
    <Screen>
      <ScreenTitle label={STATUS_LABELS[status]} title="Account" />
      <SessionBanner />
      {user ? <ProfileGroup user={user} /> : <GuestCard />}
      <SettingsSection />
      <WarningsSection />
      <AboutSection />
      {user && <SessionSection />}
    </Screen>
  );
}
