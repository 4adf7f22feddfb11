import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createLargestPlan, createReadyPlan } from '@/dev/sample-plans';
import { createEmptyPlan, type Plan } from '@/domain/plan';

import { buildError, createWrite, deletePlan, describeContract, putPlan } from './fixtures';

const ACCEPTED_PLANS: Record<string, Plan> = {
  'an empty draft': createEmptyPlan(new Date()),
  'the largest plan': createLargestPlan(),
  'a name of 60 emoji': createReadyPlan({ name: '🐨'.repeat(60) }),
};

const REFUSED_PLANS: Record<string, Plan> = {
  'a name of 61 characters': createReadyPlan({ name: 'n'.repeat(61) }),
  'an ineligible household that defends': createReadyPlan({ decision: 'StayAndDefend' }),
  'Ready without a decision': createReadyPlan({ decision: 'Undecided' }),
  'Ready without a destination': createReadyPlan({ destinations: [] }),
};

describeContract(({ signIn, connectSocket }) => {
  async function signInWithPlan() {
    const session = await signIn();
    const id = randomUUID();
    return { ...session, id, record: (await putPlan(session.client, id)).data };
  }

  for (const [name, plan] of Object.entries(ACCEPTED_PLANS)) {
    test(`${name} is stored unchanged at version 1`, async () => {
      const { client } = await signIn();
      const id = randomUUID();
      const { mutationId, ...write } = createWrite();

      await client.put(`/plans/${id}`, { ...write, mutationId, plan });

      const acceptedWrites = [{ mutationId, localEditCount: 1 }];
      expect((await client.get('/plans?since=0')).data).toEqual({
        records: [{ id, version: 1, mutationId, acceptedWrites, deletedAt: null, plan }],
        cursor: 1,
        hasMore: false,
      });
    });
  }

  for (const [name, plan] of Object.entries(REFUSED_PLANS)) {
    test(`${name} is refused`, async () => {
      const { client } = await signIn();

      const response = await putPlan(client, randomUUID(), 0, plan);

      expect(response).toMatchObject(buildError(422, 'validation_failed'));
    });
  }

  test('a body over 128 KB is refused', async () => {
    const { client } = await signIn();
    const plan = createReadyPlan({ name: 'n'.repeat(130 * 1024) });

    const response = await putPlan(client, randomUUID(), 0, plan);

    expect(response).toMatchObject(buildError(413, 'payload_too_large'));
  });

  test('a stale write or delete conflicts and carries the current record', async () => {
    const { client, id, record } = await signInWithPlan();
    const conflict = { status: 409, data: { code: 'version_conflict', currentRecord: record } };

    expect(await putPlan(client, id, 0)).toMatchObject(conflict);
    expect(await deletePlan(client, id, 0)).toMatchObject(conflict);
  });

  test('a base version ahead of the server’s is continued', async () => {
    const { client, id } = await signInWithPlan();

    expect((await putPlan(client, id, 7)).data.version).toBe(8);
  });

  test('acceptedWrites holds each session’s last write, oldest first', async () => {
    const { client, email, id } = await signInWithPlan();
    const otherWrite = await putPlan((await signIn(email)).client, id, 1);

    const { data } = await putPlan(client, id, 2);

    expect(data.acceptedWrites).toMatchObject([
      { mutationId: otherWrite.data.mutationId },
      { mutationId: data.mutationId },
    ]);
  });

  test('a pull returns only the changes after its cursor', async () => {
    const { client } = await signInWithPlan();
    const { cursor } = (await client.get('/plans?since=0')).data;
    const { data: record } = await putPlan(client, randomUUID());

    expect((await client.get(`/plans?since=${cursor}`)).data.records).toEqual([record]);
  });

  test('a cursor ahead of the server counts as 0', async () => {
    const { client, record } = await signInWithPlan();

    expect((await client.get('/plans?since=99')).data.records).toEqual([record]);
  });

  test('a delete keeps the document', async () => {
    const { client, id, record } = await signInWithPlan();

    const { data } = await deletePlan(client, id, 1);

    expect(data).toMatchObject({ version: 2, deletedAt: expect.any(String), plan: record.plan });
  });

  test('a write on a deleted plan’s version restores it', async () => {
    const { client, id } = await signInWithPlan();
    await deletePlan(client, id, 1);

    expect((await putPlan(client, id, 2)).data).toMatchObject({ version: 3, deletedAt: null });
  });

  test('deleting an unknown id leaves a tombstone that a delayed create meets', async () => {
    const { client } = await signIn();
    const id = randomUUID();
    await deletePlan(client, id, 0);

    const response = await putPlan(client, id);

    expect(response).toMatchObject({ status: 409, data: { currentRecord: { plan: null } } });
  });

  test('the 21st live plan is refused until another is deleted', async () => {
    const { client, id } = await signInWithPlan();
    for (let count = 1; count < 20; count += 1) await putPlan(client, randomUUID());

    expect(await putPlan(client, randomUUID())).toMatchObject(
      buildError(422, 'plan_limit_reached'),
    );
    await deletePlan(client, id, 1);
    expect((await putPlan(client, randomUUID())).status).toBe(200);
  });

  test('another user’s write to the same id does not touch the plan', async () => {
    const { client, id, record } = await signInWithPlan();

    await deletePlan((await signIn()).client, id, 1);

    expect((await client.get('/plans?since=0')).data.records).toEqual([record]);
  });

  test('a write notifies the account’s socket', async () => {
    const { client, token } = await signIn();
    const socket = await connectSocket(token);

    await putPlan(client, randomUUID());

    await expect.poll(() => socket.events).toContain('plans.changed');
    socket.close();
  });
});
