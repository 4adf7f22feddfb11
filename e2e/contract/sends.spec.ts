import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createReadyPlan } from '@/dev/sample-plans';

import { buildError, deletePlan, describeContract, putPlan } from './fixtures';
import { createEmailAddress } from '../support/inbox';

const NOT_FOUND = buildError(404, 'not_found');
const VALIDATION_FAILED = buildError(422, 'validation_failed');

function createRecipients(count: number, prefix = 'family') {
  return Array.from({ length: count }, () => ({ name: 'Nan', email: createEmailAddress(prefix) }));
}

describeContract(({ signIn }) => {
  async function createSender() {
    const { client } = await signIn();
    const planId = randomUUID();
    await putPlan(client, planId);
    const listSends = async () => (await client.get(`/plans/${planId}/sends`)).data.sends;
    const sendPlan = (recipients: object[], requestId = randomUUID()) =>
      client.post(`/plans/${planId}/send`, { requestId, recipients });

    /** Sends to one address, and returns the send once it has `expectedResult`. */
    async function sendAndWait(prefix: string, expectedResult: string) {
      await sendPlan(createRecipients(1, prefix));
      await expect.poll(async () => (await listSends())[0].result).toBe(expectedResult);
      return (await listSends())[0];
    }
    return { client, planId, listSends, sendPlan, sendAndWait };
  }

  test('a request queues one send for each distinct address', async () => {
    const { planId, sendPlan } = await createSender();
    const email = createEmailAddress();

    const response = await sendPlan([
      { name: 'Nan', email },
      { name: '', email: email.toUpperCase() },
    ]);

    expect(response.status).toBe(202);
    expect(response.data.sends).toEqual([
      {
        id: expect.any(String),
        planId,
        recipientName: 'Nan',
        recipientEmail: email,
        result: 'Queued',
        failureReason: null,
        createdAt: expect.any(String),
        sentAt: null,
        isOutdated: false,
      },
    ]);
  });

  test('a repeated requestId makes no new send', async () => {
    const { listSends, sendPlan } = await createSender();
    const [recipients, requestId] = [createRecipients(2), randomUUID()];

    await sendPlan(recipients, requestId);
    await sendPlan(recipients, requestId);

    expect(await listSends()).toHaveLength(2);
  });

  test('a request needs 1 to 10 recipients', async () => {
    const { sendPlan } = await createSender();

    expect(await sendPlan([])).toMatchObject(VALIDATION_FAILED);
    expect(await sendPlan(createRecipients(11))).toMatchObject(VALIDATION_FAILED);
  });

  test('a request that passes 50 recipients in a day is refused whole', async () => {
    const { listSends, sendPlan } = await createSender();
    for (let index = 0; index < 5; index += 1) await sendPlan(createRecipients(9));

    expect(await sendPlan(createRecipients(6))).toMatchObject(buildError(429, 'rate_limited'));
    expect(await listSends()).toHaveLength(45);
  });

  test('a deleted plan cannot be sent', async () => {
    const { client, planId, sendPlan } = await createSender();
    await deletePlan(client, planId, 1);

    expect(await sendPlan(createRecipients(1))).toMatchObject(NOT_FOUND);
  });

  test('a refused address fails and can be retried', async () => {
    const { client, sendAndWait } = await createSender();
    const send = await sendAndWait('refused', 'Failed');

    const response = await client.post(`/sends/${send.id}/retry`);

    expect(send.failureReason).toBe('Refused');
    expect(response).toMatchObject({ status: 202, data: { id: send.id, result: 'Queued' } });
  });

  test('a Sent send cannot be retried', async () => {
    const { client, sendAndWait } = await createSender();
    const send = await sendAndWait('family', 'Sent');

    expect(await client.post(`/sends/${send.id}/retry`)).toMatchObject(VALIDATION_FAILED);
  });

  test('another user’s sends are not found', async () => {
    const { planId, sendAndWait } = await createSender();
    const send = await sendAndWait('refused', 'Failed');
    const { client } = await signIn();

    expect(await client.get(`/plans/${planId}/sends`)).toMatchObject(NOT_FOUND);
    expect(await client.post(`/sends/${send.id}/retry`)).toMatchObject(NOT_FOUND);
  });

  test('an edit makes a send outdated', async () => {
    const { client, planId, listSends, sendAndWait } = await createSender();
    await sendAndWait('family', 'Sent');

    await putPlan(client, planId, 1, createReadyPlan({ name: 'Renamed' }));

    expect(await listSends()).toMatchObject([{ isOutdated: true }]);
  });

  test('a kit tick does not make a send outdated', async () => {
    const { client, planId, listSends, sendAndWait } = await createSender();
    await sendAndWait('family', 'Sent');
    const plan = createReadyPlan({ updatedAt: new Date().toISOString() });
    plan.trigger.kitItems = plan.trigger.kitItems.map((item) => ({
      ...item,
      packed: !item.packed,
    }));

    await putPlan(client, planId, 1, plan);

    expect(await listSends()).toMatchObject([{ isOutdated: false }]);
  });

  test('only recipients who were reached are remembered', async () => {
    const { client, sendAndWait } = await createSender();
    const send = await sendAndWait('family', 'Sent');
    await sendAndWait('refused', 'Failed');

    expect((await client.get('/recipients')).data).toEqual({
      recipients: [{ name: 'Nan', email: send.recipientEmail }],
    });
  });
});
