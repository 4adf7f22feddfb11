import { expect, test } from '@playwright/test';
import { jwtDecode } from 'jwt-decode';

import { buildError, describeContract } from './fixtures';
import { createEmailAddress } from '../support/inbox';

const INVALID_CODE = buildError(401, 'invalid_code');
const INVALID_TOKEN = buildError(401, 'invalid_token');
const VALIDATION_FAILED = buildError(422, 'validation_failed');

describeContract(({ guest, createClient, requestCode, signIn }) => {
  test('a first sign-in creates the user, whose authId is the token’s subject', async () => {
    const { token, user, email } = await signIn(undefined, 'VIC');

    expect(user).toEqual({
      id: expect.any(String),
      authId: jwtDecode(token).sub,
      email,
      displayName: null,
      region: 'VIC',
      pushEnabled: false,
      createdAt: expect.stringMatching(/Z$/),
    });
  });

  test('a second sign-in finds the same user and keeps its region', async () => {
    const { email, user } = await signIn(undefined, 'VIC');

    expect((await signIn(email, 'TAS')).user).toEqual(user);
  });

  test('the address and the code are normalised', async () => {
    const email = createEmailAddress();
    const code = (await requestCode(email))?.replace(/\d{4}/, '$& ');

    const response = await guest.post('/auth/verify', {
      email: `N <${email.toUpperCase()}>`,
      code,
    });

    expect(response).toMatchObject({ status: 200, data: { user: { email } } });
  });

  test('an invalid address is refused with a field error', async () => {
    const response = await guest.post('/auth/code', { email: 'nan.example.com' });

    expect(response).toMatchObject(VALIDATION_FAILED);
    expect(response.data.fieldErrors).toEqual({ email: expect.any(String) });
  });

  test('a code works once', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);
    await guest.post('/auth/verify', { email, code });

    expect(await guest.post('/auth/verify', { email, code })).toMatchObject(INVALID_CODE);
  });

  test('a new code replaces the last', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);
    await requestCode(email);

    expect(await guest.post('/auth/verify', { email, code })).toMatchObject(INVALID_CODE);
  });

  test('a code stops working after five wrong attempts', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);
    for (let index = 0; index < 5; index += 1)
      await guest.post('/auth/verify', { email, code: '1' });

    expect(await guest.post('/auth/verify', { email, code })).toMatchObject(INVALID_CODE);
  });

  test('the sixth code in an hour is refused with Retry-After', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    const response = await guest.post('/auth/code', { email });

    expect(response).toMatchObject(buildError(429, 'rate_limited'));
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('a missing or malformed token is refused', async () => {
    expect(await guest.get('/account')).toMatchObject(INVALID_TOKEN);
    expect(await createClient('not-a-token').get('/account')).toMatchObject(INVALID_TOKEN);
  });

  test('the old and the new token both work after a refresh', async () => {
    const { client } = await signIn();

    const { token } = (await client.post('/auth/refresh')).data;

    expect((await createClient(token).get('/account')).status).toBe(200);
    expect((await client.get('/account')).status).toBe(200);
  });

  test('signing out revokes the token', async () => {
    const { client } = await signIn();

    expect((await client.delete('/auth/session')).status).toBe(204);
    expect(await client.get('/account')).toMatchObject(INVALID_TOKEN);
  });

  test('signing out other devices keeps only the caller’s session', async () => {
    const first = await signIn();
    const second = await signIn(first.email);

    await second.client.delete('/auth/other-sessions');

    expect(await first.client.get('/account')).toMatchObject(INVALID_TOKEN);
    expect((await second.client.get('/account')).status).toBe(200);
  });

  test('a patch changes only the keys that it has', async () => {
    const { client, user } = await signIn(undefined, 'VIC');

    await client.patch('/account', { displayName: ' Nan ' });
    await client.patch('/account', { pushEnabled: true });

    const { data } = await client.get('/account');
    expect(data).toEqual({ ...user, displayName: 'Nan', pushEnabled: true });
  });

  test('an unknown region is refused', async () => {
    const { client } = await signIn();

    expect(await client.patch('/account', { region: 'NZ' })).toMatchObject(VALIDATION_FAILED);
  });

  test('a device token can be registered and removed', async () => {
    const { client, user } = await signIn();

    expect((await client.put('/devices', { token: user.id, platform: 'ios' })).status).toBe(204);
    expect((await client.delete(`/devices/${user.id}`)).status).toBe(204);
  });

  test('a deleted account’s token answers account_deleted, also once the email is reused', async () => {
    const { client, email } = await signIn();

    expect((await client.delete('/account')).status).toBe(204);
    await signIn(email);

    expect(await client.get('/account')).toMatchObject(buildError(401, 'account_deleted'));
  });
});
