import { boolean, object, string } from 'yup';

import { LIMITS } from '@/shared/generated/reference';

import { validateInput } from '../errors';
import { NO_CONTENT, type ApiContext, type AuthenticatedRoutes } from '../route';
import { createTextSchema, regionSchema } from '../schemas';
import type { Session } from '../state';
import { createToken } from '../tokens';

const accountPatchSchema = object({
  displayName: createTextSchema(LIMITS.length.shortText)
    .nullable()
    .transform((text: string | null) => text?.trim() || null),
  region: regionSchema,
  pushEnabled: boolean(),
}).noUnknown();

const deviceSchema = object({
  token: string().required(),
  platform: string().required().oneOf(['ios', 'android', 'web']),
});

export function revokeSessions(
  { state }: ApiContext,
  isRevoked: (session: Session) => boolean,
): void {
  state.sessions = state.sessions.filter((session) => !isRevoked(session));
}

export function createAccountRoutes(context: ApiContext): AuthenticatedRoutes {
  const { state, clock } = context;
  return {
    'POST /auth/refresh': (_request, { session }) => ({
      status: 200,
      body: { token: createToken(session, clock.now()) },
    }),
    'DELETE /auth/session': (_request, { session }) => {
      revokeSessions(context, ({ id }) => id === session.id);
      return NO_CONTENT;
    },
    'DELETE /auth/other-sessions': (_request, { account, session }) => {
      revokeSessions(context, ({ id, authId }) => authId === session.authId && id !== session.id);
      context.emitEvent('plans.changed', account);
      return NO_CONTENT;
    },
    'GET /account': (_request, { account }) => ({ status: 200, body: account.user }),
    'PATCH /account': ({ body }, { account }) => {
      Object.assign(account.user, validateInput(accountPatchSchema.json(), body));
      return { status: 200, body: account.user };
    },
    'DELETE /account': (_request, { account }) => {
      context.emitEvent('plans.changed', account);
      revokeSessions(context, ({ authId }) => authId === account.user.authId);
      state.accounts = state.accounts.filter((other) => other !== account);
      return NO_CONTENT;
    },
    'PUT /devices': ({ body }, { session }) => {
      session.deviceToken = validateInput(deviceSchema.json(), body).token;
      return NO_CONTENT;
    },
    'DELETE /devices/:id': ({ id: deviceToken }, { session }) => {
      if (session.deviceToken === deviceToken) session.deviceToken = null;
      return NO_CONTENT;
    },
  };
}
