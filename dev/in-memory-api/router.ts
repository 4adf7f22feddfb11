import { HttpError } from './errors';
import type { ApiContext, ApiRequest, ApiResponse, PublicRoutes } from './route';
import { createAccountRoutes } from './routes/account';
import { createContentRoutes } from './routes/content';
import { PLACE_ROUTES } from './routes/places';
import { createPlanRoutes } from './routes/plans';
import { createSendRoutes } from './routes/sends';
import { createSignInRoutes } from './routes/sign-in';
import { authenticateToken } from './tokens';

const MAX_BODY_BYTES = 128 * 1024;

/** Returns a function that answers a request synchronously, so every request is atomic. */
export function createRouter(context: ApiContext): (request: ApiRequest) => ApiResponse {
  const publicRoutes: PublicRoutes = {
    'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
    ...PLACE_ROUTES,
    ...createContentRoutes(context),
    ...createSignInRoutes(context),
  };
  const authenticatedRoutes = {
    ...createAccountRoutes(context),
    ...createPlanRoutes(context),
    ...createSendRoutes(context),
  };

  function dispatchRequest(request: ApiRequest): ApiResponse {
    if (new TextEncoder().encode(request.body).length > MAX_BODY_BYTES) {
      throw new HttpError('payload_too_large');
    }
    // In every route that has an id, it is the second segment.
    const id = request.path.split('/')[2] ?? '';
    const literalKey = `${request.method} ${request.path}`;
    const patternKey = literalKey.replace(/^(\w+ \/\w+)\/[^/]+/, '$1/:id');
    const routeRequest = { ...request, id: decodeURIComponent(id) };

    const publicHandler = publicRoutes[literalKey];
    if (publicHandler) return publicHandler(routeRequest);
    const handler = authenticatedRoutes[literalKey] ?? authenticatedRoutes[patternKey];
    if (!handler) throw new HttpError('not_found');
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    return handler(routeRequest, authenticateToken(context, token));
  }

  return (request) => {
    try {
      return dispatchRequest(request);
    } catch (error) {
      if (error instanceof HttpError) return error.response;
      throw error;
    }
  };
}
