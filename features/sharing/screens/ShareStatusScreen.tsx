import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { getStatusCardContent } from '@/domain/status-card';
import { usePlan } from '@/services/plans';
import { useServices } from '@/services/services-context';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { MissingPlanScreen } from '@/shared/components/MissingPlanScreen';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import type { RootScreenProps } from '@/shared/types/navigation';
import { showErrorMessage } from '@/shared/utils/messages';

import { StatusCard } from '../components/StatusCard';

export function ShareStatusScreen({ route }: RootScreenProps<'ShareStatus'>): ReactElement {
  const { imageSharer } = useServices();
  const storedPlan = usePlan(route.params.planId);
  const cardRef = useRef<View>(null);
  const { mutate: shareCard, isPending } = useMutation({
    mutationFn: async (text: string) => {
      if (!cardRef.current) return;
      await imageSharer.shareView(cardRef.current, { baseName: 'Our bushfire plan', text });
    },
    onError: () => showErrorMessage('Couldn’t share the card. Try again.'),
  });
  if (!storedPlan) return <MissingPlanScreen />;

  const content = getStatusCardContent(storedPlan.plan);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Share card"
          icon="share-2"
          isBusy={isPending}
          onPress={() => shareCard(content.headline)}
        />
      }
    >
      <AppText variant="display" headingLevel={1}>
        Share status
      </AppText>
      <AppText color="textSecondary">Encourage your neighbours to plan too.</AppText>
      <StatusCard ref={cardRef} content={content} />
      <Banner
        tone="neutral"
        icon="lock"
        message={
          content.isNameHidden
            ? 'This plan’s name could give away your street, so the card leaves it out.'
            : 'The card shows only the plan’s name and status, never your address.'
        }
      />
    </Screen>
  );
}
