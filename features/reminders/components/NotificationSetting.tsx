import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNotificationSchedule } from '@/domain/notification-schedule';
import { useDoneReminderIds, useReminders } from '@/services/content';
import { useNotificationStatus, useSetNotificationsEnabled } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/useNow';
import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { SwitchRow } from '@/shared/components/SelectionRows';
import { SPACING } from '@/shared/constants/layout';
import { NOTICES } from '@/shared/generated/reference';
import type { PushGateway } from '@/shared/types/push-gateway';
import { formatDay } from '@/shared/utils/dates';

/** The notification switch in its own card. Renders nothing on a device without notifications. */
export function NotificationSetting(): ReactElement | null {
  const { pushGateway } = useServices();
  if (!pushGateway) return null;

  return (
    <View style={styles.container}>
      <RowGroup>
        <NotificationSwitch gateway={pushGateway} />
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {NOTICES.checkRating}
      </AppText>
    </View>
  );
}

function NotificationSwitch({ gateway }: { gateway: PushGateway }): ReactElement {
  const status = useNotificationStatus(gateway) ?? 'off';
  const setEnabled = useSetNotificationsEnabled(gateway);
  const reminders = useReminders();
  const doneIds = useDoneReminderIds();
  const now = useNow();

  function getSubtitle(): string {
    if (status === 'blocked') return 'Turn on in settings';
    if (status === 'off' || !reminders || !doneIds) return 'When a seasonal job is due';
    const [next] = getNotificationSchedule(reminders, doneIds, now);
    return next ? `Next one on ${formatDay(next.pushAt)}` : 'Nothing coming up';
  }

  return (
    <SwitchRow
      icon={status === 'blocked' ? 'bell-off' : 'bell'}
      title="Notify me"
      subtitle={getSubtitle()}
      isChecked={status === 'on'}
      onPress={() => setEnabled(status !== 'on')}
    />
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
