import { validateInput } from '../errors';
import type { ApiContext, ApiRequest, ApiResponse, PublicRoutes } from '../route';
import { regionSchema } from '../schemas';

/** A 32-bit polynomial hash, which is enough to tell two lists apart. */
function computeEtag(body: object): string {
  let hash = 0;
  for (const character of JSON.stringify(body)) {
    hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  }
  return `"${hash.toString(16)}"`;
}

function createConditionalResponse(request: ApiRequest, body: object): ApiResponse {
  const headers = { etag: computeEtag(body) };
  const isUnchanged = request.headers['if-none-match'] === headers.etag;
  return isUnchanged ? { status: 304, headers } : { status: 200, headers, body };
}

export function createContentRoutes({ content }: ApiContext): PublicRoutes {
  return {
    'GET /articles': (request) =>
      createConditionalResponse(request, { articles: content.articles }),
    'GET /reminders': (request) => {
      const region = validateInput(regionSchema.required(), request.query.get('region'));
      const reminders = content.reminders.filter((reminder) => reminder.region === region);
      return createConditionalResponse(request, { reminders });
    },
  };
}
