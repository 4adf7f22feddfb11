import { subDays } from 'date-fns/subDays';
import { mixed, number, object, string, type InferType } from 'yup';

import { isEligibleToDefend } from '@/domain/eligibility';
import { getNamedDestinations, type Plan } from '@/domain/plan';
import { LIMITS } from '@/shared/generated/reference';
import { countCodePoints } from '@/shared/utils/text';

import { createValidationError, HttpError, validateInput } from '../errors';
import type { ApiContext, ApiResponse, AuthenticatedRoutes, Identity } from '../route';
import type { Account, Schemas, StoredRecord } from '../state';

const MAX_ACCEPTED_WRITES = 10;

const counterSchema = number().integer().min(0);
const writeSchema = object({
  baseVersion: counterSchema.required(),
  mutationId: string().required(),
  localEditCount: counterSchema.required(),
});
const putSchema = writeSchema.shape({ plan: mixed<Plan>().required() });

type Write = InferType<typeof writeSchema>;
type RecordContent = Pick<Schemas['PlanRecord'], 'id' | 'plan' | 'deletedAt'>;

/** Checks the name and the two refused states. Only the real server checks every field. */
function validatePlan(plan: Plan): void {
  if (countCodePoints(plan.name) > LIMITS.length.planName) {
    throw createValidationError('plan.name', `Use ${LIMITS.length.planName} characters or fewer.`);
  }
  if (plan.decision === 'StayAndDefend' && !isEligibleToDefend(plan)) {
    throw createValidationError('plan.decision', 'This household can’t stay and defend.');
  }
  const isUsable = plan.decision !== 'Undecided' && getNamedDestinations(plan).length > 0;
  if (plan.status === 'Ready' && !isUsable) {
    throw createValidationError('plan.status', 'A ready plan needs a decision and a place to go.');
  }
}

export function findStoredRecord(account: Account, planId: string): StoredRecord | undefined {
  return account.plans.find(({ record }) => record.id === planId);
}

function rejectStaleWrite(stored: StoredRecord | undefined, write: Write): void {
  if (stored && stored.record.version > write.baseVersion) {
    throw new HttpError('version_conflict', { currentRecord: stored.record });
  }
}

function enforcePlanLimit(account: Account, planId: string): void {
  const otherLivePlans = account.plans.filter(
    ({ record }) => record.deletedAt === null && record.id !== planId,
  );
  if (otherLivePlans.length >= LIMITS.count.plans) throw new HttpError('plan_limit_reached');
}

function commitWrite(
  context: ApiContext,
  { account, session }: Identity,
  { baseVersion, mutationId, localEditCount }: Write,
  content: RecordContent,
): ApiResponse {
  const previous = findStoredRecord(account, content.id);
  const writes = [
    ...(previous?.writes ?? []).filter(({ sessionId }) => sessionId !== session.id),
    { sessionId: session.id, write: { mutationId, localEditCount } },
  ].slice(-MAX_ACCEPTED_WRITES);
  const record = {
    ...content,
    version: baseVersion + 1,
    mutationId,
    acceptedWrites: writes.map(({ write }) => write),
  };
  account.changeSequence += 1;
  account.plans = [
    ...account.plans.filter((stored) => stored !== previous),
    { record, writes, changeSequence: account.changeSequence },
  ];
  context.emitEvent('plans.changed', account);
  return { status: 200, body: record };
}

/** Erases the content and sends of plans deleted over 30 days ago, and keeps their tombstones. */
export function purgeDeletedPlans({ state, clock }: ApiContext): void {
  const cutoff = subDays(clock.now(), LIMITS.deletedPlanRetentionDays);
  for (const account of state.accounts) {
    for (const { record } of account.plans) {
      if (record.deletedAt === null || new Date(record.deletedAt) > cutoff) continue;
      record.plan = null;
      account.sends = account.sends.filter(({ send }) => send.planId !== record.id);
    }
  }
}

export function createPlanRoutes(context: ApiContext): AuthenticatedRoutes {
  return {
    'GET /plans': ({ query }, { account }) => {
      const requestedCursor = validateInput(counterSchema.required(), query.get('since') ?? 0);
      const since = requestedCursor > account.changeSequence ? 0 : requestedCursor;
      const records = account.plans
        .filter(({ changeSequence }) => changeSequence > since)
        .map(({ record }) => record);
      return { status: 200, body: { records, cursor: account.changeSequence, hasMore: false } };
    },
    'PUT /plans/:id': ({ id, body }, identity) => {
      const { plan, ...write } = validateInput(putSchema.json(), body);
      validatePlan(plan);
      rejectStaleWrite(findStoredRecord(identity.account, id), write);
      enforcePlanLimit(identity.account, id);
      return commitWrite(context, identity, write, { id, plan, deletedAt: null });
    },
    'DELETE /plans/:id': ({ id, query }, identity) => {
      const write = validateInput(writeSchema, Object.fromEntries(query));
      const stored = findStoredRecord(identity.account, id);
      rejectStaleWrite(stored, write);
      return commitWrite(context, identity, write, {
        id,
        plan: stored?.record.plan ?? null,
        deletedAt: stored?.record.deletedAt ?? context.clock.now().toISOString(),
      });
    },
  };
}
