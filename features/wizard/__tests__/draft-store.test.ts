import { setIn } from 'formik';

import { createDefendPlan, createReadyPlan } from '@/dev/sample-plans';
import { createEmptyPlan, type Plan } from '@/domain/plan';
import { applyPlanEdit } from '@/domain/plan-status';
import { createPlanRow } from '@/domain/sync/plan-row';
import { PlanLimitError } from '@/services/plans';
import { toStoredPlan } from '@/services/plans/stored-plan';

import { AUTOSAVE_DELAY_MS, createDraftStore, hasUnsavedInput } from '../draft-store';

const PLAN_ID = 'plan-id';

function setUpDraft(initialPlan?: Plan) {
  const storage = { plan: initialPlan };
  const commands = {
    createPlan: jest.fn(async (plan: Plan) => {
      storage.plan = plan;
      return toStoredPlan(createPlanRow(PLAN_ID, plan, null));
    }),
    editPlan: jest.fn(async (_: string, update: (plan: Plan) => Plan) => {
      storage.plan = applyPlanEdit(storage.plan!, update(storage.plan!));
    }),
    deletePlan: jest.fn(async () => {
      storage.plan = undefined;
    }),
  };
  const store = createDraftStore({
    planId: initialPlan ? PLAN_ID : null,
    plan: initialPlan ?? createEmptyPlan(new Date(0)),
    step: 1,
    region: 'VIC',
    generateId: () => 'row-id',
    commands,
  });
  const { actions } = store.getState();
  const setAnswer = (path: string, value: unknown) =>
    actions.updateAnswers((answers) => setIn(answers, path, value));
  return { storage, commands, store, actions, setAnswer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  it('saves after the delay even while typing continues', async () => {
    const { storage, setAnswer } = setUpDraft();
    setAnswer('name', 'H');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    setAnswer('name', 'Ho');
    await jest.advanceTimersByTimeAsync(1);
    expect(storage.plan?.name).toBe('Ho');
  });

  it('saves at once when the step changes', async () => {
    const { storage, actions, setAnswer } = setUpDraft();
    setAnswer('name', 'Home');
    actions.openStep(2);
    await jest.advanceTimersByTimeAsync(0);
    expect(storage.plan).toMatchObject({ name: 'Home', currentStep: 2 });
  });

  it('creates one plan when saves overlap', async () => {
    const { commands, actions, setAnswer } = setUpDraft();
    setAnswer('name', 'Home');
    await Promise.all([actions.save(), actions.save()]);
    expect(commands.createPlan).toHaveBeenCalledTimes(1);
  });

  it('stays dirty when the user types during a write', async () => {
    const { storage, commands, store, actions, setAnswer } = setUpDraft(createReadyPlan());
    commands.editPlan.mockImplementationOnce(async () => setAnswer('name', 'Second'));
    setAnswer('name', 'First');
    await actions.save();
    expect(store.getState().isDirty).toBe(true);

    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    expect(storage.plan?.name).toBe('Second');
  });

  it('writes only the changed field onto the stored plan', async () => {
    const { storage, actions, setAnswer } = setUpDraft(createReadyPlan());
    setAnswer('property.label', 'Local');
    storage.plan = setIn(storage.plan, 'property.address', 'Remote');
    await actions.save();
    expect(storage.plan?.property).toMatchObject({ label: 'Local', address: 'Remote' });
  });

  it('changes only currentStep when every step of a Ready plan is opened', async () => {
    const { storage, actions } = setUpDraft(createReadyPlan());
    for (const step of [7, 6, 5, 4, 3, 2] as const) {
      actions.openStep(step);
      await actions.save();
    }
    expect(storage.plan).toEqual(createReadyPlan({ currentStep: 2 }));
  });

  it('keeps over-long text in the draft and saves the other fields', async () => {
    const { storage, store, actions, setAnswer } = setUpDraft();
    setAnswer('name', 'a'.repeat(70));
    setAnswer('scenario', 'Other');
    await actions.save();
    expect(storage.plan).toMatchObject({ name: 'a'.repeat(60), scenario: 'Other' });
    expect(store.getState()).toMatchObject({ answers: { name: 'a'.repeat(70) }, overlongStep: 1 });
  });

  it('withdraws the decision to defend as soon as an answer rules it out', () => {
    const { store, setAnswer } = setUpDraft(createDefendPlan());
    setAnswer('assessment.mobilityOk', false);
    expect(store.getState().answers.decision).toBe('Undecided');
  });
});

describe('a failed save', () => {
  it('keeps the input and saves it on retry', async () => {
    const { storage, commands, store, actions, setAnswer } = setUpDraft(createReadyPlan());
    commands.editPlan.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    setAnswer('name', 'Renamed');
    await actions.save();
    expect(store.getState()).toMatchObject({ saveError: 'failed', isDirty: true });

    await actions.save();
    expect(storage.plan?.name).toBe('Renamed');
    expect(hasUnsavedInput(store.getState())).toBe(false);
  });

  it('distinguishes the plan limit', async () => {
    const { commands, store, actions, setAnswer } = setUpDraft();
    commands.createPlan.mockRejectedValueOnce(new PlanLimitError());
    setAnswer('name', 'Home');
    await actions.save();
    expect(store.getState().saveError).toBe('planLimit');
  });
});

describe('an empty wizard', () => {
  it('creates no plan from defaults alone', async () => {
    const { storage, actions } = setUpDraft();
    actions.openStep(2);
    actions.openStep(6);
    await actions.save();
    expect(storage.plan).toBeUndefined();
  });

  it('deletes the plan that it created once the input is erased', async () => {
    const { storage, actions, setAnswer } = setUpDraft();
    setAnswer('name', 'H');
    await actions.save();
    setAnswer('name', '');
    await actions.save();
    await actions.discardIfEmpty();
    expect(storage.plan).toBeUndefined();
  });

  it('never deletes a plan that existed before it opened', async () => {
    const { storage, actions } = setUpDraft(createEmptyPlan(new Date(0)));
    await actions.discardIfEmpty();
    expect(storage.plan).toBeDefined();
  });
});

describe('receivePlan', () => {
  it('shows a remote change without trimming the text being typed', async () => {
    const { storage, store, actions, setAnswer } = setUpDraft(createReadyPlan());
    setAnswer('name', 'Our ');
    await actions.save();
    actions.receivePlan(setIn(storage.plan, 'household.pets', 5));
    expect(store.getState().answers).toMatchObject({ name: 'Our ', household: { pets: 5 } });
  });

  it('ignores a remote change while there is unsaved input', () => {
    const { store, actions, setAnswer } = setUpDraft(createReadyPlan());
    setAnswer('name', 'Local');
    actions.receivePlan(createReadyPlan({ name: 'Remote' }));
    expect(store.getState().answers.name).toBe('Local');
  });

  it('keeps a blank row that has not been stored', async () => {
    const { storage, store, actions, setAnswer } = setUpDraft(createReadyPlan());
    setAnswer('contacts[1]', { id: 'row-id', name: '', phone: '', role: '' });
    await actions.save();
    actions.receivePlan(setIn(storage.plan, 'contacts[0].name', 'Remote'));
    expect(store.getState().answers.contacts.map(({ name }) => name)).toEqual(['Remote', '']);
  });
});
