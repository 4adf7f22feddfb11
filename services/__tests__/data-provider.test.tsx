import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, Pressable } from 'react-native';

import type { FakeLiveUpdates } from '@/dev/fakes/live-updates';
import { createSyncedPair, type TestDevice } from '@/test/data-layer/test-device';
import { advanceTime, installFakeTimers } from '@/test/data-layer/timers';

import type { AppServices } from '../app-services';
import { DataProvider } from '../data-provider';
import { useDeletedPlans, usePlan, usePlanCommands, usePlans } from '../plans';
import { createQueryClient } from '../query-client';
import { ServicesContext } from '../services-context';
import { useKeepCopiesOffer, useSession, useSessionCommands } from '../session';
import { useLiveEvent, useSyncStatus, useUploadPlan } from '../sync';

installFakeTimers();

/** Runs `action`, then the timers that deliver React Query's notifications. */
function runAction(action: () => unknown = () => {}) {
  return act(async () => {
    await action();
    await advanceTime(1);
  });
}

/** Hands the device's database over to a mounted provider. */
async function renderDataHook<Result>(device: TestDevice, useResult: () => Result) {
  device.data.stop();
  const queryClient = createQueryClient();
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={device as unknown as AppServices}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <Pressable role="button" aria-label="Try again" onPress={() => resetErrorBoundary()} />
          )}
        >
          <DataProvider>{children}</DataProvider>
        </ErrorBoundary>
      </QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => ({ value: useResult(), ...usePlanCommands(), ...useSessionCommands() }),
    { wrapper },
  );
  await runAction();
  await runAction();
  return { result, queryClient };
}

test('the first render already has the stored plans and session', async () => {
  const { phone } = await createSyncedPair();
  const renders: unknown[] = [];

  await renderDataHook(phone, () => renders.push([useSession().status, usePlans().length]));

  expect(renders[0]).toEqual(['signedIn', 1]);
});

test('a deleted plan moves from usePlan to useDeletedPlans', async () => {
  const { phone, planId } = await createSyncedPair();
  const { result } = await renderDataHook(phone, () => [usePlan(planId), useDeletedPlans()]);

  await runAction(() => result.current.deletePlan(planId));

  expect(result.current.value).toMatchObject([undefined, [{ id: planId }]]);
});

test('a deleted plan with no answers is not offered for restoring', async () => {
  const { phone } = await createSyncedPair();
  const planId = await phone.createPlan('');
  const { result } = await renderDataHook(phone, useDeletedPlans);

  await runAction(() => result.current.deletePlan(planId));

  expect(result.current.value).toEqual([]);
});

test('an edit and its sync do not re-render the reader of another plan', async () => {
  const { phone, planId } = await createSyncedPair();
  const otherId = await phone.createPlan('Farm');
  await phone.syncNow();
  const onRender = jest.fn();
  const { result } = await renderDataHook(phone, () => onRender(usePlan(planId)));
  onRender.mockClear();

  await runAction(() => result.current.editPlan(otherId, (plan) => ({ ...plan, name: 'Shed' })));
  await runAction(() => advanceTime(100));

  expect(onRender).not.toHaveBeenCalled();
});

test('an edit keeps the identity of the other plans in the list', async () => {
  const { phone, planId } = await createSyncedPair();
  await phone.createPlan('Farm');
  const { result } = await renderDataHook(phone, usePlans);
  const [, otherPlan] = result.current.value;

  await runAction(() => result.current.editPlan(planId, (plan) => ({ ...plan, name: 'Shed' })));

  expect(result.current.value[0]?.plan.name).toBe('Shed');
  expect(result.current.value[1]).toBe(otherPlan);
});

test('sign-out removes the account’s queries and no others', async () => {
  const { phone } = await createSyncedPair();
  const { result, queryClient } = await renderDataHook(phone, useSession);
  const accountKey = ['account', result.current.value.user?.id, 'sends'];
  queryClient.setQueryData(accountKey, []);
  queryClient.setQueryData(['articles'], []);

  await runAction(() => result.current.signOut());

  expect(queryClient.getQueryData(accountKey)).toBeUndefined();
  expect(queryClient.getQueryData(['articles'])).toEqual([]);
});

test('returning to the foreground pulls remote changes', async () => {
  const { phone, tablet, planId } = await createSyncedPair();
  const { result } = await renderDataHook(phone, () => usePlan(planId));
  await tablet.renamePlan(planId, 'Farm');
  await tablet.syncNow();

  await runAction(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));
  await runAction();

  expect(result.current.value?.plan.name).toBe('Farm');
});

test('a failure to open the database reaches the error boundary, which can retry', async () => {
  const { phone } = await createSyncedPair();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(phone, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
  const { result } = await renderDataHook(phone, usePlans);

  await userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(screen.getByRole('button'));

  await waitFor(() => expect(result.current.value).toHaveLength(1));
});

test('useSyncStatus counts the plans that an offline device has yet to upload', async () => {
  const { phone } = await createSyncedPair();
  await phone.createPlan('Farm');
  phone.setSwitches({ isOffline: true });

  const { result } = await renderDataHook(phone, useSyncStatus);

  expect(result.current.value).toMatchObject({ phase: 'unreachable', pendingCount: 1 });
});

test.each([false, true])(
  'useUploadPlan tells whether the upload succeeded (offline: %s)',
  async (isOffline) => {
    const { phone, planId } = await createSyncedPair();
    const { result } = await renderDataHook(phone, useUploadPlan);
    phone.setSwitches({ isOffline });
    await runAction(() => result.current.editPlan(planId, (plan) => ({ ...plan, name: 'Farm' })));

    const isUploaded = await act(() => result.current.value(planId));

    expect(isUploaded).toBe(!isOffline);
  },
);

test('useLiveEvent calls its handler for its own event only', async () => {
  const { phone } = await createSyncedPair();
  const liveUpdates = phone.liveUpdates as FakeLiveUpdates;
  const handler = jest.fn();
  await renderDataHook(phone, () => useLiveEvent('sends.changed', handler));

  liveUpdates.emit('content.changed');
  liveUpdates.emit('sends.changed');

  expect(handler).toHaveBeenCalledTimes(1);
});

describe('useKeepCopiesOffer', () => {
  test('offers nothing while the account exists', async () => {
    const { phone } = await createSyncedPair();

    expect((await renderDataHook(phone, useKeepCopiesOffer)).result.current.value).toBeNull();
  });

  test.each([false, true])(
    'offers a deleted account’s plans (new account: %s)',
    async (hasNewAccount) => {
      const { phone, tablet, planId } = await createSyncedPair();
      await tablet.data.sessionCommands.deleteAccount({ keepLocalCopies: false });
      if (hasNewAccount) await phone.signIn();
      const { result } = await renderDataHook(phone, useKeepCopiesOffer);
      expect(result.current.value).toMatchObject([{ id: planId }]);

      await runAction(() => result.current.keepLocalCopies());

      expect(result.current.value).toBeNull();
    },
  );
});
