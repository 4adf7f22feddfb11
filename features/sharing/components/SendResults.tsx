import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getLatestSends,
  getRecipientLabel,
  getSendRecipient,
  type FamilySend,
} from '@/domain/family-sends';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { formatDay } from '@/shared/utils/dates';

import type { PlanSender } from '../hooks/useSendPlan';

const RESULT_BADGES = {
  Queued: { tone: 'neutral', icon: 'clock' },
  Sent: { tone: 'accent', icon: 'check' },
  Failed: { tone: 'danger', icon: 'x' },
} as const;

const FAILURE_MESSAGES = {
  Refused: 'This address was refused. Check the spelling.',
  Unavailable: 'The email service didn’t answer.',
};

function describeSend({ failureReason, sentAt, isOutdated }: FamilySend): string {
  if (failureReason) return FAILURE_MESSAGES[failureReason];
  if (!sentAt) return 'On its way';
  return isOutdated ? `${formatDay(sentAt)} · Plan changed since` : formatDay(sentAt);
}

interface SendRowProps {
  send: FamilySend;
  sender: PlanSender;
  canSend: boolean;
}

function SendRow({ send, sender, canSend }: SendRowProps): ReactElement {
  const { runCommand, pendingCommand } = sender;
  const label = getRecipientLabel(getSendRecipient(send));
  const isRetrying = pendingCommand?.type === 'retry' && pendingCommand.sendId === send.id;
  return (
    <View role="listitem" aria-label={label} style={styles.send}>
      <View style={styles.line}>
        <AppText weight="semibold" style={styles.name}>
          {label}
        </AppText>
        <Badge label={send.result} {...RESULT_BADGES[send.result]} />
      </View>
      {send.recipientName ? (
        <AppText variant="caption" color="textSecondary">
          {send.recipientEmail}
        </AppText>
      ) : null}
      <AppText variant="caption" color={send.failureReason ? 'danger' : 'textSecondary'}>
        {describeSend(send)}
      </AppText>
      {send.result === 'Failed' && (
        <Button
          label="Retry"
          aria-label={`Retry sending to ${label}`}
          icon="rotate-cw"
          size="small"
          variant="tonal"
          isBusy={isRetrying}
          isDisabled={!canSend || (pendingCommand !== undefined && !isRetrying)}
          onPress={() => runCommand({ type: 'retry', sendId: send.id })}
          style={styles.retry}
        />
      )}
    </View>
  );
}

interface SendResultsProps extends Omit<SendRowProps, 'send'> {
  sends: FamilySend[];
}

/** The latest result for each recipient. */
export function SendResults({ sends, ...rowProps }: SendResultsProps): ReactElement {
  const latestSends = getLatestSends(sends);
  const sentCount = latestSends.filter((send) => send.result === 'Sent').length;
  return (
    <>
      <SectionHeader title="Emails" detail={`${sentCount} of ${latestSends.length} sent`} />
      <View role="list" aria-label="Emails">
        <RowGroup>
          {latestSends.map((send) => (
            <SendRow key={send.id} send={send} {...rowProps} />
          ))}
        </RowGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  send: { paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { flexShrink: 1 },
  retry: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
