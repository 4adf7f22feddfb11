/** The engine's other tests use the in-memory API. These check it against the real server. */
import { expect } from '@playwright/test';

import { createLargestPlan, createReadyPlan } from '@/dev/sample-plans';
import { createEmptyPlan } from '@/domain/plan';
import type { DataLayer } from '@/services/data-layer';

import { test } from './support/headless-device';
import { createEmailAddress } from './support/inbox';

function getPlans(device: DataLayer) {
  return [...device.store.getState().rows.values()].map(({ plan }) => plan);
}

function getStatus(device: DataLayer) {
  return device.store.getState().session.status;
}

test('the emptiest and the largest plan reach another device unchanged', async ({
  signInDevice,
}) => {
  const email = createEmailAddress();
  const phone = await signInDevice(email);
  const tablet = await signInDevice(email, { hasSocket: true });

  await phone.planCommands.createPlan(createEmptyPlan(new Date()));
  await phone.planCommands.createPlan(createLargestPlan());

  await expect.poll(() => getPlans(tablet)).toEqual(getPlans(phone));
});

test('concurrent edits of a Ready plan both survive on both devices', async ({ signInDevice }) => {
  const email = createEmailAddress();
  const phone = await signInDevice(email, { hasSocket: true });
  const { id } = await phone.planCommands.createPlan(createReadyPlan());
  await phone.sync.syncNow();
  const tablet = await signInDevice(email, { hasSocket: true });

  await phone.planCommands.editPlan(id, (plan) => ({ ...plan, name: 'Phone' }));
  await tablet.planCommands.editPlan(id, (plan) => ({ ...plan, name: 'Tablet' }));

  for (const device of [phone, tablet]) {
    await expect
      .poll(() =>
        getPlans(device)
          .map(({ name }) => name.split(' ')[0])
          .sort(),
      )
      .toEqual(['Phone', 'Tablet']);
  }
});

test('the socket ends the session of a device that is signed out remotely', async ({
  signInDevice,
}) => {
  const email = createEmailAddress();
  const phone = await signInDevice(email);
  const tablet = await signInDevice(email, { hasSocket: true });

  await phone.sessionCommands.signOutOtherDevices();

  await expect.poll(() => getStatus(tablet)).toBe('expired');
});

test('the socket tells another device that the account was deleted', async ({ signInDevice }) => {
  const email = createEmailAddress();
  const phone = await signInDevice(email, { hasSocket: true });
  const tablet = await signInDevice(email, { hasSocket: true });

  await phone.sessionCommands.deleteAccount({ keepLocalCopies: true });

  await expect.poll(() => getStatus(tablet)).toBe('accountDeleted');
  expect(getStatus(phone)).toBe('guest');
});
