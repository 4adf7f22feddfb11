import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import {
  describeRecipients,
  getSendRecipient,
  type FamilySend,
  type Recipient,
} from '@/domain/family-sends';
import { ApiError, useHttpClient } from '@/services/api';
import { createSends, retrySend } from '@/services/api/sends-api';
import { usePlanCommands, type StoredPlan } from '@/services/plans';
import { useServices } from '@/services/services-context';
import { useSession, useSessionCommands } from '@/services/session';
import { useUploadPlan } from '@/services/sync';
import { showErrorMessage, showMessage } from '@/shared/utils/messages';

import { getSendsQueryKey } from './useFamilySends';

const UPLOAD_FAILED_MESSAGE =
  'Nothing was sent, because this plan’s latest changes haven’t reached your account yet.';

type SendCommand =
  | { type: 'send'; recipients: Recipient[]; senderName?: string }
  | { type: 'retry'; sendId: string };

export interface PlanSender {
  /** Shows a failure, and the results once they arrive, as a flash message. */
  runCommand: (
    command: SendCommand,
    callbacks?: { onSuccess?: () => void; onError?: (error: Error) => void },
  ) => void;
  pendingCommand: SendCommand | undefined;
}

function mergeSends(cachedSends: FamilySend[], changedSends: FamilySend[]): FamilySend[] {
  const newSends = changedSends.filter(({ id }) => !cachedSends.some((send) => send.id === id));
  const updatedSends = cachedSends.map(
    (send) => changedSends.find(({ id }) => id === send.id) ?? send,
  );
  return [...newSends, ...updatedSends];
}

/** Flashes the outcome of `startedSends` once `sends` shows that none is still queued. */
function useResultMessage(startedSends: FamilySend[], sends: FamilySend[]): void {
  const results = sends.filter(({ id }) => startedSends.some((send) => send.id === id));
  const isFinished = results.length > 0 && results.every((send) => send.result !== 'Queued');
  const failedSends = results.filter((send) => send.result === 'Failed');
  const hasFailure = failedSends.length > 0;
  const names = describeRecipients((hasFailure ? failedSends : results).map(getSendRecipient));

  useEffect(() => {
    if (!isFinished) return;
    if (hasFailure) showErrorMessage(`Couldn’t send to ${names}.`);
    else showMessage(`Sent to ${names}.`);
  }, [isFinished, hasFailure, names]);
}

/** `sends` is the plan's current list, from `useFamilySends`. */
export function useSendPlan(storedPlan: StoredPlan, sends: FamilySend[]): PlanSender {
  const { generateId } = useServices();
  const client = useHttpClient();
  const queryClient = useQueryClient();
  const queryKey = getSendsQueryKey(useSession().user?.id, storedPlan.id);
  const { updateAccount } = useSessionCommands();
  const { saveGuestPlansToAccount } = usePlanCommands();
  const uploadPlan = useUploadPlan();
  // A request whose response was lost is repeated with its id, so that no one is emailed twice.
  const unconfirmedRequestIds = useRef(new Map<string, string>());

  async function sendToRecipients(recipients: Recipient[]): Promise<FamilySend[]> {
    const requestKey = JSON.stringify(recipients);
    const requestId = unconfirmedRequestIds.current.get(requestKey) ?? generateId();
    unconfirmedRequestIds.current.set(requestKey, requestId);
    const createdSends = await createSends(client, storedPlan.id, { requestId, recipients });
    unconfirmedRequestIds.current.delete(requestKey);
    return createdSends;
  }

  async function executeCommand(command: SendCommand): Promise<FamilySend[]> {
    if (storedPlan.ownerId === null) await saveGuestPlansToAccount([storedPlan.id]);
    if (!(await uploadPlan(storedPlan.id))) {
      throw new Error(`Cannot send plan ${storedPlan.id}: it has unsynced changes.`);
    }
    if (command.type === 'retry') return [await retrySend(client, command.sendId)];
    if (command.senderName) await updateAccount({ displayName: command.senderName });
    return sendToRecipients(command.recipients);
  }

  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: executeCommand,
    onSuccess: (changedSends) => {
      queryClient.setQueryData<FamilySend[]>(queryKey, (cachedSends) =>
        mergeSends(cachedSends ?? [], changedSends),
      );
    },
    // Any failure other than a request's is from saving or uploading the plan.
    onError: (error) =>
      showErrorMessage(error instanceof ApiError ? error.message : UPLOAD_FAILED_MESSAGE),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
  useResultMessage(data ?? [], sends);

  return { runCommand: mutate, pendingCommand: isPending ? variables : undefined };
}
