import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';

import { TopicCard } from './TopicCard';

export function GuestCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <TopicCard
      icon="cloud"
      title="Your plans on every device"
      paragraphs={[
        'For now, they’re only on this one. With an account you can open them on any phone or the web, and email them to family.',
      ]}
    >
      <Button label="Sign in or sign up" onPress={() => navigation.navigate('SignIn')} />
    </TopicCard>
  );
}
