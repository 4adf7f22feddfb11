import { AxiosError, type AxiosAdapter } from 'axios';

import { createHttpClient } from '../http-client';

function createClient(status: number, data: unknown, token: string | null = 'token') {
  const onUnauthorized = jest.fn(async () => {});
  const httpAdapter: AxiosAdapter = async (config) => {
    const response = { status, statusText: '', headers: { 'retry-after': '7' }, config, data };
    if (status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
  const options = { apiUrl: 'http://api.test', httpAdapter, onUnauthorized };
  return { onUnauthorized, client: createHttpClient({ ...options, getToken: async () => token }) };
}

test.each([
  ['token', 'Bearer token'],
  [null, undefined],
])('with token %s, the Authorization header is %s', async (token, expectedHeader) => {
  const response = await createClient(204, '', token).client.get('/account');

  expect(response.config.headers.Authorization).toBe(expectedHeader);
});

test('an error body becomes an ApiError', async () => {
  const body = { code: 'validation_failed', message: 'Invalid.', fieldErrors: { email: 'Bad.' } };

  await expect(createClient(422, body).client.post('/auth/code')).rejects.toMatchObject({
    ...body,
    name: 'ApiError',
    status: 422,
    retryAfterSeconds: 7,
  });
});

test.each([200, 502])('an HTML page with status %i is an unexpected response', async (status) => {
  await expect(createClient(status, '<html></html>').client.get('/plans')).rejects.toMatchObject({
    code: 'unexpected_response',
    status,
  });
});

test('an aborted request is cancelled, not a network failure', async () => {
  const controller = new AbortController();
  const request = createClient(200, {}).client.get('/places', { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled', isUnreachable: false });
});

test('a 401 is passed on with the token that the request carried', async () => {
  const { client, onUnauthorized } = createClient(401, { code: 'invalid_token', message: 'No.' });

  await expect(client.get('/plans')).rejects.toMatchObject({ code: 'invalid_token' });

  expect(onUnauthorized).toHaveBeenCalledWith(expect.any(Error), 'token');
});
