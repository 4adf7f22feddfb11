import { createLargestPlan, createReadyPlan } from '@/dev/sample-plans';
import { createPlanRow } from '@/domain/sync/plan-row';
import { openSqlJsDatabase } from '@/test/sql-js-database';

import { openLocalStore } from '../local-store';

const firstRow = createPlanRow('z', createReadyPlan({ name: `🔥 '); DROP TABLE plans; \0` }), null);
const secondRow = createPlanRow('a', createLargestPlan(), { id: 'user', email: 'a@example.com' });

async function openStore() {
  const database = await openSqlJsDatabase();
  const reloadRows = async () => [...(await openLocalStore(database)).getState().rows.values()];
  return { database, reloadRows, store: await openLocalStore(database) };
}

test('rows load unchanged and in creation order, also after an update', async () => {
  const { store, reloadRows } = await openStore();
  const updatedRow = { ...firstRow, refusal: { code: 'validation_failed', message: 'Invalid.' } };

  await store.transact(() => ({ savedRows: [firstRow, secondRow] }));
  await store.transact(() => ({ savedRows: [updatedRow] }));

  expect(await reloadRows()).toEqual([updatedRow, secondRow]);
});

test('a transaction that fails on its last statement changes neither the file nor the state', async () => {
  const { database, store, reloadRows } = await openStore();
  await database.execAsync(`CREATE TRIGGER fail BEFORE INSERT ON session
    BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
  const initialState = store.getState();

  const transaction = store.transact(() => ({ savedRows: [firstRow], syncCursor: 5 }));

  await expect(transaction).rejects.toThrow('disk is full');
  expect(store.getState()).toBe(initialState);
  expect(await reloadRows()).toEqual([]);
});

test('overlapping transactions run one after the other', async () => {
  const { store } = await openStore();
  const incrementCursor = () =>
    store.transact(({ syncCursor }) => ({ syncCursor: syncCursor + 1 }));

  await Promise.all([incrementCursor(), incrementCursor(), incrementCursor()]);

  expect(store.getState().syncCursor).toBe(3);
});

test('a transaction that changes nothing notifies no listener', async () => {
  const { store } = await openStore();
  await store.transact(() => ({ savedRows: [firstRow] }));
  const listener = jest.fn();
  store.subscribe(listener);

  await store.transact(() => ({ savedRows: [firstRow], syncCursor: 0 }));

  expect(listener).not.toHaveBeenCalled();
});
