import fc from 'fast-check';

import type { Plan } from '@/domain/plan';
import type { Database } from '@/shared/types/database';

import type { HeldRequest } from './manual-network';
import {
  createSignedInDevice,
  createTestServer,
  START_TIME,
  type TestDevice,
  type TestServer,
} from './test-device';
import { DAY_MS, flushPromises } from './timers';

export const DEVICE_COUNT = 3;
const MAX_CREATED_PLANS = 2;

interface Simulation {
  server: TestServer;
  devices: TestDevice[];
  /** Requests that their client has given up on, but which the server can still receive. */
  delayedRequests: HeldRequest[];
  /** Each edit appends its own id to the plan's notes. */
  editIds: string[];
  /** The edits that were in a plan when its user deleted it, and which may therefore be gone. */
  deletedEditIds: Set<string>;
  /** The devices that have changed each plan. Conflict copies have no entry. */
  writersByPlanId: Map<string, Set<TestDevice>>;
}

/** `choice` selects the plan, request or value on which the step acts. */
type StepHandler = (simulation: Simulation, device: TestDevice, choice: number) => unknown;

function getEditIds(plan: Plan): string[] {
  return plan.household.notes?.split(' ') ?? [];
}

function selectItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Returns the plan that `device` is about to change, and records the device as its writer. */
function claimPlan(simulation: Simulation, device: TestDevice, choice: number, isDeleted = false) {
  const plans = device.getPlans().filter(({ deletedAt }) => (deletedAt !== null) === isDeleted);
  const storedPlan = selectItem(plans, choice);
  if (storedPlan) simulation.writersByPlanId.get(storedPlan.id)?.add(device);
  return storedPlan;
}

const WRITE_STEPS = {
  async create({ writersByPlanId }, device) {
    if (writersByPlanId.size >= MAX_CREATED_PLANS) return;
    writersByPlanId.set(await device.createPlan('Plan'), new Set([device]));
  },
  async edit(simulation, device, choice) {
    const storedPlan = claimPlan(simulation, device, choice);
    if (!storedPlan) return;
    const editId = String(simulation.editIds.length);
    simulation.editIds.push(editId);
    await device.data.planCommands.editPlan(storedPlan.id, (plan) => ({
      ...plan,
      household: { ...plan.household, notes: [...getEditIds(plan), editId].join(' ') },
    }));
  },
  /** Two devices can make this same edit, which gives equal content without a common write. */
  async rename(simulation, device, choice) {
    const storedPlan = claimPlan(simulation, device, choice);
    if (storedPlan) await device.renamePlan(storedPlan.id, 'Renamed');
  },
  async delete(simulation, device, choice) {
    const storedPlan = claimPlan(simulation, device, choice);
    if (!storedPlan) return;
    getEditIds(storedPlan.plan).forEach((editId) => simulation.deletedEditIds.add(editId));
    await device.data.planCommands.deletePlan(storedPlan.id);
  },
  async restore(simulation, device, choice) {
    const storedPlan = claimPlan(simulation, device, choice, true);
    if (storedPlan) await device.data.planCommands.restorePlan(storedPlan.id);
  },
} satisfies Record<string, StepHandler>;

/** Starts a sync if none is running, and answers its pull, so that most faults hit a write. */
async function getNextRequest(device: TestDevice): Promise<HeldRequest | undefined> {
  const { heldRequests } = device.network;
  if (heldRequests.length === 0) void device.syncNow();
  await flushPromises();
  if (heldRequests[0]?.summary === 'GET /plans') await heldRequests[0].respond();
  await flushPromises();
  return heldRequests[0];
}

const NETWORK_STEPS = {
  completeWrite: async (_, device) => (await getNextRequest(device))?.respond(),
  delayResponse: (_, device) => device.network.heldRequests[0]?.deliver(),
  dropRequest: (_, device) => device.network.heldRequests[0]?.fail(),
  startWrite: (_, device) => getNextRequest(device),
  async dropResponse(_, device) {
    const request = await getNextRequest(device);
    await request?.deliver();
    request?.fail();
  },
  async delayRequest({ delayedRequests }, device) {
    const request = await getNextRequest(device);
    if (request) delayedRequests.push(request);
    request?.fail();
  },
  deliverDelayedRequest: ({ delayedRequests }, _, choice) =>
    delayedRequests.splice(choice % delayedRequests.length, 1)[0]?.deliver(),
  async restart({ delayedRequests }, device) {
    delayedRequests.push(...device.network.heldRequests.splice(0));
    await device.restart();
  },
  skewClock: (_, device, choice) =>
    device.clock.setTime(new Date(Date.parse(START_TIME) + (choice - 3) * DAY_MS)),
  advanceTimers: (_, __, choice) => jest.advanceTimersByTime(choice * 500),
} satisfies Record<string, StepHandler>;

const STEPS = { ...WRITE_STEPS, ...NETWORK_STEPS };
type StepName = keyof typeof STEPS;

const STEP_WEIGHTS: Record<StepName, number> = {
  create: 1,
  edit: 8,
  rename: 1,
  delete: 2,
  restore: 2,
  completeWrite: 6,
  delayResponse: 2,
  dropRequest: 1,
  startWrite: 3,
  dropResponse: 3,
  delayRequest: 2,
  deliverDelayedRequest: 2,
  restart: 1,
  skewClock: 1,
  advanceTimers: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as StepName),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(6),
});

export const scheduleArbitrary = fc.record({
  /** Write steps run on the first `writerCount` devices only. */
  writerCount: fc.integer({ min: 1, max: DEVICE_COUNT }),
  steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
});

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function startSimulation(databases: Database[]): Promise<Simulation> {
  const server = createTestServer();
  const simulation: Simulation = {
    server,
    devices: [],
    delayedRequests: [],
    editIds: [],
    deletedEditIds: new Set(),
    writersByPlanId: new Map(),
  };
  for (const [index, database] of databases.entries()) {
    // The first device has no socket, because sync must also converge without one.
    const device = await createSignedInDevice(server, { database, hasSocket: index > 0 });
    if (index === 0) await WRITE_STEPS.create(simulation, device);
    await device.syncNow();
    device.network.holdRequests(/ \/plans/);
    simulation.devices.push(device);
  }
  return simulation;
}

/** Ends all faults. Each round can make conflict copies, which the next round distributes. */
async function syncUntilStable({ server, devices, delayedRequests }: Simulation): Promise<void> {
  for (const { network } of devices) {
    network.holdRequests(null);
    [...network.heldRequests].forEach((request) => request.fail());
  }
  for (const request of delayedRequests) await request.deliver();

  const getChangeSequence = () => server.state.accounts[0]?.changeSequence;
  for (let round = 0; round < 10; round += 1) {
    const changeSequence = getChangeSequence();
    for (const device of devices) await device.syncNow();
    await flushPromises();
    if (getChangeSequence() === changeSequence) return;
  }
  throw new Error('The devices were still writing after 10 fault-free rounds.');
}

function getLivePlansById(items: { id: string; deletedAt: string | null; plan: Plan | null }[]) {
  const plansById: Record<string, Plan> = {};
  for (const { id, deletedAt, plan } of items) {
    if (deletedAt === null && plan !== null) plansById[id] = plan;
  }
  return plansById;
}

function getResult({ server, devices, editIds, deletedEditIds, writersByPlanId }: Simulation) {
  const records = server.state.accounts.flatMap(({ plans }) => plans.map(({ record }) => record));
  const serverPlans = getLivePlansById(records);
  const liveEditIds = new Set(Object.values(serverPlans).flatMap(getEditIds));
  const storedPlans = devices.flatMap((device) => device.getPlans());
  return {
    serverPlans,
    plansByDevice: devices.map((device) => getLivePlansById(device.getPlans())),
    lostEditIds: editIds.filter((id) => !liveEditIds.has(id) && !deletedEditIds.has(id)),
    unsyncedPlanIds: storedPlans.filter((plan) => plan.hasUnsyncedChanges).map(({ id }) => id),
    loneEditorConflictIds: storedPlans
      .filter(({ plan }) => writersByPlanId.get(plan.conflictSourcePlanId ?? '')?.size === 1)
      .map(({ id }) => id),
  };
}

/** Runs `schedule` on one real data layer for each database, and leaves the databases empty. */
export async function runSchedule(schedule: Schedule, databases: Database[]) {
  const simulation = await startSimulation(databases);
  try {
    for (const { name, deviceIndex, choice } of schedule.steps) {
      const index = name in WRITE_STEPS ? deviceIndex % schedule.writerCount : deviceIndex;
      await STEPS[name](simulation, simulation.devices[index]!, choice);
      await flushPromises();
    }
    await syncUntilStable(simulation);
    return getResult(simulation);
  } finally {
    for (const device of simulation.devices) {
      device.data.stop();
      await device.database.execAsync('DELETE FROM plans; DELETE FROM session;');
    }
  }
}
