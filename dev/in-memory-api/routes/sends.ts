import { millisecondsInDay } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { array, object, string } from 'yup';

import { parseRecipients } from '@/domain/family-sends';
import type { Plan } from '@/domain/plan';
import { LIMITS } from '@/shared/generated/reference';

import { HttpError, validateInput } from '../errors';
import { enforceRateLimit } from '../rate-limit';
import type { ApiContext, AuthenticatedRoutes } from '../route';
import { createTextSchema, emailSchema } from '../schemas';
import type { Account, Schemas, StoredSend } from '../state';
import { findStoredRecord } from './plans';

const RECIPIENT_LIMIT = { maxCount: 50, windowMs: millisecondsInDay };
const MAX_RECENT_RECIPIENTS = 20;
/** An address that starts with this fails, as if its mail server had refused it. */
const REFUSED_ADDRESS_PREFIX = 'refused';
const QUEUED = { result: 'Queued', failureReason: null, sentAt: null } as const;

const sendRequestSchema = object({
  requestId: string().required(),
  recipients: array(
    object({ name: createTextSchema(LIMITS.length.shortText).defined(), email: emailSchema }),
  )
    .required()
    .min(1)
    .max(LIMITS.count.recipients),
});

function getLivePlan(account: Account, planId: string): Plan {
  const record = findStoredRecord(account, planId)?.record;
  if (!record?.plan || record.deletedAt !== null) throw new HttpError('not_found');
  return record.plan;
}

/** The parts of a plan whose change makes an emailed copy out of date. */
function getEmailedContent(plan: Plan): unknown[] {
  const { name, scenario, status, decision, property, household, assessment, trigger } = plan;
  const triggerWithoutTicks = { ...trigger, kitItems: trigger.kitItems.map(({ label }) => label) };
  return [
    [name, scenario, status, decision],
    [property, household, assessment, triggerWithoutTicks, plan.destinations, plan.contacts],
  ];
}

function serializeSend({ send, planSnapshot }: StoredSend, plan: Plan): Schemas['FamilySend'] {
  const isOutdated = !isEqual(getEmailedContent(planSnapshot), getEmailedContent(plan));
  return { ...send, isOutdated };
}

function chargeRecipients({ clock }: ApiContext, account: Account, recipientCount: number): void {
  const now = clock.now().getTime();
  enforceRateLimit(RECIPIENT_LIMIT, account.sendTimes, now, recipientCount);
  account.sendTimes.push(...Array<number>(recipientCount).fill(now));
}

/** Does the worker's job: every Queued send becomes Sent or Failed. */
export function deliverQueuedSends(context: ApiContext): void {
  for (const account of context.state.accounts) {
    const queuedSends = account.sends.filter(({ send }) => send.result === 'Queued');
    for (const { send, planSnapshot } of queuedSends) {
      if (send.recipientEmail.startsWith(REFUSED_ADDRESS_PREFIX)) {
        send.result = 'Failed';
        send.failureReason = 'Refused';
      } else {
        send.result = 'Sent';
        send.sentAt = context.clock.now().toISOString();
        context.state.outbox.push({ kind: 'plan', to: send.recipientEmail, plan: planSnapshot });
      }
    }
    if (queuedSends.length > 0) context.emitEvent('sends.changed', account);
  }
}

export function createSendRoutes(context: ApiContext): AuthenticatedRoutes {
  return {
    'POST /plans/:id/send': ({ id: planId, body }, { account }) => {
      const request = validateInput(sendRequestSchema.json(), body);
      const plan = getLivePlan(account, planId);
      let sends = account.sends.filter(({ requestId }) => requestId === request.requestId);
      if (sends.length === 0) {
        const recipients = parseRecipients(request.recipients);
        chargeRecipients(context, account, recipients.length);
        sends = recipients.map(({ name, email }) => ({
          requestId: request.requestId,
          planSnapshot: plan,
          send: {
            ...QUEUED,
            id: context.generateId(),
            planId,
            recipientName: name,
            recipientEmail: email,
            createdAt: context.clock.now().toISOString(),
          },
        }));
        account.sends.unshift(...sends);
      }
      return { status: 202, body: { sends: sends.map((stored) => serializeSend(stored, plan)) } };
    },
    'GET /plans/:id/sends': ({ id: planId }, { account }) => {
      const plan = getLivePlan(account, planId);
      const sends = account.sends.filter(({ send }) => send.planId === planId);
      return { status: 200, body: { sends: sends.map((stored) => serializeSend(stored, plan)) } };
    },
    'POST /sends/:id/retry': ({ id: sendId }, { account }) => {
      const stored = account.sends.find(({ send }) => send.id === sendId);
      if (!stored) throw new HttpError('not_found');
      const plan = getLivePlan(account, stored.send.planId);
      if (stored.send.result !== 'Failed') throw new HttpError('validation_failed');
      chargeRecipients(context, account, 1);
      stored.send = { ...stored.send, ...QUEUED };
      stored.planSnapshot = plan;
      return { status: 202, body: serializeSend(stored, plan) };
    },
    'GET /recipients': (_request, { account }) => {
      const recipients = account.sends
        .filter(({ send }) => send.result === 'Sent')
        .map(({ send }) => ({ name: send.recipientName, email: send.recipientEmail }));
      return {
        status: 200,
        body: { recipients: parseRecipients(recipients).slice(0, MAX_RECENT_RECIPIENTS) },
      };
    },
  };
}
