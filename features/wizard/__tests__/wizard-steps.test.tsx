import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createDefendPlan,
  createDraftPlan,
  createLargestPlan,
  createReadyPlan,
} from '@/dev/sample-plans';
import { createEmptyPlan } from '@/domain/plan';
import { renderApp } from '@/test/render-app';

import { expectStoredPlan, pressControl, renderTriggersStep, renderWizard } from './wizard-driver';

const emptyPlan = createEmptyPlan(new Date(0));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('name step', () => {
  it('names the plan after the chosen scenario', async () => {
    await renderApp({ path: '/wizard' });
    await pressControl('radio', /Holiday house/);
    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Holiday house');
  });

  it('lets Next pass unanswered questions', async () => {
    await renderApp({ path: '/wizard' });
    await pressControl('button', 'Next');
    expect(
      await screen.findByRole('heading', { name: 'Where is the property?' }),
    ).toBeOnTheScreen();
  });

  it('lets Next pass straight after an over-long name is shortened', async () => {
    await renderApp({ path: '/wizard' });
    fireEvent.changeText(screen.getByLabelText('Plan name'), 'a'.repeat(61));
    await screen.findByText(/1 character too long/);
    fireEvent.changeText(screen.getByLabelText('Plan name'), 'Home');
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    expect(await screen.findByText('Step 2 of 7')).toBeOnTheScreen();
  });

  it('blocks Next on an over-long name and keeps the text', async () => {
    await renderApp({ path: '/wizard' });
    fireEvent.changeText(screen.getByLabelText('Plan name'), 'a'.repeat(62));
    await pressControl('button', 'Next');
    expect(screen.getByText('This is 2 characters too long. The limit is 60.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('a'.repeat(62));
  });
});

describe('property step', () => {
  it('fills the town, label, state and coordinates from a search result', async () => {
    const phone = await renderWizard(emptyPlan, 2);
    fireEvent.changeText(screen.getByLabelText('Town or suburb'), 'humpty');
    await pressControl('button', 'Humpty Doo NT 0836');
    await expectStoredPlan(phone, {
      property: {
        locality: 'Humpty Doo',
        label: 'Humpty Doo',
        state: 'NT',
        lat: expect.any(Number),
      },
    });
  });

  it('keeps the typed town and the region’s state when search is unavailable', async () => {
    const phone = await renderWizard(emptyPlan, 2);
    phone.setOffline(true);
    fireEvent.changeText(screen.getByLabelText('Town or suburb'), 'Kinglake');
    expect(await screen.findByText(/Search isn’t available/)).toBeOnTheScreen();
    await expectStoredPlan(phone, { property: { locality: 'Kinglake', state: 'VIC', lat: null } });
  });

  it('asks travellers where they will stay', async () => {
    await renderWizard({ ...emptyPlan, scenario: 'Travelling' }, 2);
    expect(screen.getByRole('heading', { name: 'Where will you stay?' })).toBeOnTheScreen();
  });
});

describe('household step', () => {
  it('cannot count more people who need help than people', async () => {
    await renderWizard(emptyPlan, 3);
    await pressControl('button', 'More people');
    await pressControl('radio', 'Yes: Does anyone need extra help?');
    expect(screen.getByRole('button', { name: 'More who need help' })).toBeDisabled();
  });

  it('asks for an animal plan only once there is an animal', async () => {
    await renderWizard(emptyPlan, 3);
    expect(screen.queryByLabelText('What will happen to the animals?')).toBeNull();
    await pressControl('button', 'More pets');
    expect(screen.getByLabelText('What will happen to the animals?')).toBeOnTheScreen();
  });
});

describe('assessment step', () => {
  it('starts with no answer selected', async () => {
    await renderWizard(emptyPlan, 4);
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(20);
  });

  it('answers nine questions in one tap for travellers', async () => {
    await renderWizard({ ...emptyPlan, scenario: 'Travelling' }, 4);
    await pressControl('button', /It’s not our property/);
    expect(screen.getAllByRole('radio', { name: /^No:/, checked: true })).toHaveLength(9);
  });
});

describe('decision step', () => {
  it('disables Stay and defend and lists every reason', async () => {
    await renderWizard(createDraftPlan(), 5);
    const option = screen.getByRole('radio', { name: /Stay and defend/ });
    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/1 person needs extra help.*No one is fit.*5 of 8/);
  });

  it('stores Stay and defend only once it is confirmed', async () => {
    const phone = await renderWizard(
      createDefendPlan({ decision: 'Undecided', status: 'Draft' }),
      5,
    );
    await pressControl('radio', /Stay and defend/);
    await expectStoredPlan(phone, { decision: 'Undecided' });
    await pressControl('button', 'Confirm: stay and defend');
    await expectStoredPlan(phone, { decision: 'StayAndDefend', currentStep: 6 });
  });
});

describe('triggers step', () => {
  it('starts the kit from the list for this household', async () => {
    await renderTriggersStep(createDraftPlan());
    expect(screen.getByRole('checkbox', { name: 'Pet leads or carriers' })).not.toBeChecked();
  });

  it('undoes a preset that replaced the user’s own words', async () => {
    await renderTriggersStep(createDraftPlan());
    fireEvent.changeText(screen.getByLabelText('We leave when'), 'Total Fire Ban days');
    await pressControl('radio', 'Early on an Extreme day');
    await pressControl('button', 'Undo');
    expect(screen.getByLabelText('We leave when')).toHaveDisplayValue('Total Fire Ban days');
  });

  it('undoes the removal of a destination', async () => {
    await renderTriggersStep(createReadyPlan());
    await pressControl('button', 'Remove place 1');
    expect(screen.getByLabelText('Place to go 1')).toHaveDisplayValue('Eltham Library');
    await pressControl('button', 'Undo');
    expect(screen.getByLabelText('Place to go 1')).toHaveDisplayValue('Nan’s place, Preston');
  });

  it('says why a removal cannot be undone once the list is full again', async () => {
    await renderTriggersStep(createLargestPlan());
    await pressControl('button', 'Remove place 1');
    await pressControl('button', 'Add another place');
    await pressControl('button', 'Undo');
    expect(await screen.findByText(/Couldn’t put it back/)).toBeOnTheScreen();
  });

  it('renumbers the destinations when another becomes the first choice', async () => {
    const phone = await renderTriggersStep(createReadyPlan());
    await pressControl('button', 'Make place 2 the first choice');
    await expectStoredPlan(phone, {
      destinations: [{ name: 'Eltham Library', order: 1 }, { order: 2 }],
    });
  });

  it('saves a new kit item before Done is pressed', async () => {
    const plan = createReadyPlan();
    const phone = await renderTriggersStep(plan);
    await pressControl('button', 'Add an item');
    fireEvent.changeText(screen.getByLabelText('Kit item'), 'Glasses');
    await expectStoredPlan(phone, {
      trigger: { kitItems: [...plan.trigger.kitItems, { label: 'Glasses', packed: false }] },
    });
  });

  it('drops a new kit item that is left blank', async () => {
    await renderTriggersStep(createReadyPlan());
    await pressControl('button', 'Add an item');
    await pressControl('button', 'Done');
    expect(screen.queryByLabelText('Kit item')).toBeNull();
  });

  it('reports an invalid phone number on Next, not while it is typed', async () => {
    await renderTriggersStep(createReadyPlan());
    fireEvent.changeText(screen.getByLabelText('Phone of contact 1'), '04');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(screen.queryByText(/Enter one phone number/)).toBeNull();
    await pressControl('button', 'Next');
    expect(await screen.findByText(/Enter one phone number/)).toBeOnTheScreen();
  });

  it('offers no more rows when every list is full', async () => {
    await renderTriggersStep(createLargestPlan());
    expect(screen.queryAllByText(/^Add /)).toEqual([]);
  });
});

describe('review step', () => {
  it('opens the step of a missing answer and then returns to the review', async () => {
    await renderWizard(createReadyPlan({ status: 'Draft', name: '' }), 7);
    await pressControl('button', 'Mark ready');
    await pressControl('button', /Give the plan a name/);
    fireEvent.changeText(screen.getByLabelText('Plan name'), 'Home');
    await pressControl('button', 'Go to review');
    expect(await screen.findByRole('heading', { name: 'Review your plan' })).toBeOnTheScreen();
  });

  it('marks a complete plan Ready', async () => {
    const phone = await renderWizard(createReadyPlan({ status: 'Draft' }), 7);
    await pressControl('button', 'Mark ready');
    expect(await screen.findByRole('heading', { name: 'Your plan is ready' })).toBeOnTheScreen();
    await expectStoredPlan(phone, {
      status: 'Ready',
      reviewedAt: phone.services.clock.now().toISOString(),
    });
  });

  it('is reachable from any step through the step picker', async () => {
    await renderWizard(createDraftPlan(), 2);
    await pressControl('button', /Step 2 of 7/);
    await pressControl('button', '7. Review, to do');
    expect(screen.getByRole('button', { name: '3 things left to do' })).toBeOnTheScreen();
  });
});
