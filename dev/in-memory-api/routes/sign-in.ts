import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { object, string } from 'yup';

import { LIMITS } from '@/shared/generated/reference';

import { HttpError, validateInput } from '../errors';
import { enforceRateLimit } from '../rate-limit';
import { NO_CONTENT, type ApiContext, type PublicRoutes } from '../route';
import { emailSchema, regionSchema } from '../schemas';
import type { Account, SignInAttempts } from '../state';
import { createToken } from '../tokens';

const CODE_LIFETIME_MS = 10 * millisecondsInMinute;
const MAX_FAILURES_PER_CODE = 5;
const REQUEST_LIMIT = { maxCount: 5, windowMs: millisecondsInHour };
const FAILURE_LIMIT = { maxCount: 20, windowMs: millisecondsInDay };

const codeRequestSchema = object({ email: emailSchema });
const verifyRequestSchema = object({
  email: emailSchema,
  code: string()
    .transform((text: string) => text.replace(/\s/g, ''))
    .defined(),
  region: regionSchema,
});

function getAttempts({ state }: ApiContext, email: string): SignInAttempts {
  return (state.signInAttemptsByEmail[email] ??= {
    activeCode: null,
    requestTimes: [],
    failureTimes: [],
  });
}

function generateDigits(): string {
  const generateDigit = (): number => Math.floor(Math.random() * 10);
  return Array.from({ length: LIMITS.length.signInCode }, generateDigit).join('');
}

function consumeCode(attempts: SignInAttempts, digits: string, now: number): void {
  enforceRateLimit(FAILURE_LIMIT, attempts.failureTimes, now);
  const code = attempts.activeCode;
  if (
    code?.digits === digits &&
    code.expiresAt > now &&
    code.failureCount < MAX_FAILURES_PER_CODE
  ) {
    attempts.activeCode = null;
    return;
  }
  if (code) code.failureCount += 1;
  attempts.failureTimes.push(now);
  throw new HttpError('invalid_code');
}

function createAccount(context: ApiContext, email: string): Account {
  const account: Account = {
    user: {
      id: context.generateId(),
      authId: context.generateId(),
      email,
      displayName: null,
      region: null,
      pushEnabled: false,
      createdAt: context.clock.now().toISOString(),
    },
    changeSequence: 0,
    plans: [],
    sends: [],
    sendTimes: [],
  };
  context.state.accounts.push(account);
  return account;
}

export function createSignInRoutes(context: ApiContext): PublicRoutes {
  const { state, clock, generateId } = context;
  return {
    'POST /auth/code': ({ body }) => {
      const { email } = validateInput(codeRequestSchema.json(), body);
      const attempts = getAttempts(context, email);
      const now = clock.now().getTime();
      enforceRateLimit(REQUEST_LIMIT, attempts.requestTimes, now);
      const digits = generateDigits();
      attempts.requestTimes.push(now);
      attempts.activeCode = { digits, expiresAt: now + CODE_LIFETIME_MS, failureCount: 0 };
      state.outbox.push({ kind: 'signInCode', to: email, code: digits });
      return NO_CONTENT;
    },
    'POST /auth/verify': ({ body }) => {
      const { email, code, region } = validateInput(verifyRequestSchema.json(), body);
      consumeCode(getAttempts(context, email), code, clock.now().getTime());
      const { user } =
        state.accounts.find((account) => account.user.email === email) ??
        createAccount(context, email);
      user.region ??= region ?? null;
      const session = { id: generateId(), authId: user.authId, deviceToken: null };
      state.sessions.push(session);
      return { status: 200, body: { token: createToken(session, clock.now()), user } };
    },
  };
}
