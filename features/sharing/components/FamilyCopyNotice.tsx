import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeRecipients,
  getLatestSends,
  getOutdatedSends,
  getSendRecipient,
} from '@/domain/family-sends';
import type { StoredPlan } from '@/services/plans';
import { useSession } from '@/services/session';
import { useIsOnline } from '@/services/useIsOnline';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { SPACING } from '@/shared/constants/layout';
import { LIMITS } from '@/shared/generated/reference';

import { useDismissedSends } from '../hooks/useDismissedSends';
import { useFamilySends } from '../hooks/useFamilySends';
import { useSendPlan } from '../hooks/useSendPlan';

/** Says when an email failed, or when someone holds an older plan. Otherwise renders nothing. */
export function FamilyCopyNotice({ storedPlan }: { storedPlan: StoredPlan }): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const sends = useFamilySends(storedPlan).data ?? [];
  const { runCommand, pendingCommand } = useSendPlan(storedPlan, sends);
  const { isDismissed, dismissSends } = useDismissedSends();

  const failedSends = getLatestSends(sends).filter(
    (send) => send.result === 'Failed' && !isDismissed(send),
  );
  const outdatedSends = getOutdatedSends(sends).filter((send) => !isDismissed(send));
  const hasFailure = failedSends.length > 0;
  const noticeSends = hasFailure ? failedSends : outdatedSends.slice(0, LIMITS.count.recipients);
  if (noticeSends.length === 0) return null;

  const recipients = noticeSends.map(getSendRecipient);
  const names = describeRecipients(recipients);
  const canResend = !hasFailure && isOnline && isSignedIn;

  function handlePress(): void {
    if (canResend) runCommand({ type: 'send', recipients });
    else navigation.navigate('SendToFamily', { planId: storedPlan.id });
  }

  return (
    <Banner
      tone="caution"
      icon="mail"
      title={hasFailure ? 'An email didn’t send' : 'Family’s copy is out of date'}
      message={
        hasFailure
          ? `We couldn’t send this plan to ${names}.`
          : `This plan has changed since you emailed it to ${names}.`
      }
    >
      <View style={styles.actions}>
        <Button
          label={hasFailure ? 'See why' : 'Send again'}
          size="small"
          variant="secondary"
          isBusy={pendingCommand !== undefined}
          onPress={handlePress}
        />
        <Button
          label="Dismiss"
          size="small"
          variant="text"
          onPress={() => dismissSends(noticeSends)}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
