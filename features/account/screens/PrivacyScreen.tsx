import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Mark } from '@/shared/components/artwork/Mark';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { LIMITS } from '@/shared/generated/reference';

import { TopicCard, type Topic } from '../components/TopicCard';

/** docs/privacy-and-security.md gives the mechanism behind each statement. Change both together. */
const TOPICS: Topic[] = [
  {
    icon: 'smartphone',
    title: 'Without an account',
    paragraphs: [
      'Your plans stay on your device, and in its own backups if you use them. We never receive them.',
      'Our server receives what you type in “Town or suburb”, to find it, and your region, to send the right reminders. Saltbush never asks for your location.',
    ],
  },
  {
    icon: 'cloud',
    title: 'With an account',
    paragraphs: [
      'We store your email address, name, region and notification setting, a random ID for each device, and the plans in your account.',
      'A plan can include your address, your contacts and notes about health. We use it only to sync your devices and to send the emails you ask for.',
    ],
  },
  {
    icon: 'send',
    title: 'When you share',
    paragraphs: [
      'An email or PDF holds the whole plan, including the address. We keep the name and email of each person you send to, and the copy they were sent.',
      'The status card shows only the plan’s name and status. When you pick a contact, Saltbush reads only that one.',
    ],
  },
  {
    icon: 'activity',
    title: 'Crash reports',
    paragraphs: [
      'If the phone app fails, it can send a report to Bugsnag, which may store it outside Australia. A report has the kind of error, your phone’s model and a random ID. It never has your plans, addresses or email.',
      'You can turn crash reports off in Account.',
    ],
  },
  {
    icon: 'trash-2',
    title: 'Deleting',
    paragraphs: [
      `A deleted plan is erased after ${LIMITS.deletedPlanRetentionDays} days, along with the record of who it was sent to.`,
      'Deleting your account erases its details and plans from our server straight away.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader trailing={<Mark />} />}>
      <ScreenTitle
        title="Privacy"
        description="Your plan is yours. Saltbush has no ads, doesn’t track you and never sells your details."
      />
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
      <Button
        label="Delete an account"
        variant="secondary"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
