import { screen, userEvent } from '@testing-library/react-native';

import { createDefendPlan, createDraftPlan, createReadyPlan } from '@/dev/sample-plans';
import type { Plan } from '@/domain/plan';
import { NOTICES } from '@/shared/generated/reference';
import { launchApp, renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

const PLAN_ID = '11111111-1111-4111-8111-111111111111';
const PLAN_PATH = `/plans/${PLAN_ID}`;
const readyPlan = createReadyPlan();

async function renderPlan(plan: Plan = readyPlan, otherPlans: { plan: Plan }[] = []) {
  const phone = await renderApp({ path: PLAN_PATH, plans: [{ id: PLAN_ID, plan }, ...otherPlans] });
  // The lower sections mount after the first paint.
  await screen.findByRole('heading', { name: 'Name and scenario' });
  return phone;
}

async function deletePlan() {
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete plan');
}

describe('reading', () => {
  test('every section shows its answers', async () => {
    await renderPlan();

    for (const text of [
      readyPlan.trigger.leaveWhen!,
      'Whittlesea Rd, then Plenty Rd',
      'In our own car.',
      '3 of 4 packed',
      '0491 570 156 · Family',
      readyPlan.trigger.backupShelter!,
      '4 people · 1 needs extra help · 2 pets',
      /12 Example Road, Kinglake VIC/,
      /5 of 8 property checks done/,
      'Leave early',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a defend plan shows both cautions', async () => {
    await renderPlan(createDefendPlan());

    for (const caution of NOTICES.defendCautions)
      expect(screen.getByText(caution)).toBeOnTheScreen();
  });

  test('a plan that needs review says why and stays readable', async () => {
    await renderPlan(
      createReadyPlan({ status: 'NeedsReview', reviewReasons: ['HouseholdChanged'] }),
    );

    expect(screen.getByText(/Your household has changed\./)).toBeOnTheScreen();
    expect(screen.getByText('Nan’s place, Preston')).toBeOnTheScreen();
  });

  test('a conflict copy asks for a comparison, not also for a review', async () => {
    const conflictSourcePlanId = '22222222-2222-4222-8222-222222222222';
    await renderPlan(
      createReadyPlan({
        status: 'NeedsReview',
        reviewReasons: ['ConflictCopy'],
        conflictSourcePlanId,
      }),
    );

    expect(screen.getByText('Changed on two devices')).toBeOnTheScreen();
    expect(screen.queryByText('Review this plan')).not.toBeOnTheScreen();
  });

  test('a draft continues at the step where it was left', async () => {
    await renderPlan(createDraftPlan());

    await pressButton('Continue this plan');

    expect(await screen.findByText(/Step 5 of 7/)).toBeOnTheScreen();
  });

  test('an unknown plan leads back to Home', async () => {
    await renderApp({ path: PLAN_PATH });

    await pressButton('Go to your plans');

    expect(await screen.findByRole('heading', { name: 'Your plans' })).toBeOnTheScreen();
  });

  test('a contact is one tap to call', async () => {
    const { services } = await renderPlan();

    await pressButton(/Call Nan/);

    expect(services.links.dialledNumbers).toEqual(['0491570156']);
  });
});

describe('editing', () => {
  test('Edit opens the step of its section', async () => {
    await renderPlan();

    await pressButton('Edit: Household');

    expect(await screen.findByText(/Step 3 of 7/)).toBeOnTheScreen();
  });

  test('a line of the plan check opens its step', async () => {
    await renderPlan(
      createReadyPlan({ trigger: { ...readyPlan.trigger, leaveWhen: 'When we see smoke' } }),
    );

    await pressButton(/Your trigger may be too late/);

    expect(await screen.findByText(/Step 6 of 7/)).toBeOnTheScreen();
  });

  test('a kit tick survives a restart and leaves the plan Ready', async () => {
    const { services } = await renderPlan();
    await pressButton('3 of 4 packed');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Woollen blankets' }));
    await screen.findByText('4 of 4 packed');

    await screen.unmountAsync();
    await launchApp(services, PLAN_PATH);

    expect(screen.getByText('4 of 4 packed')).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test('a kit tick that cannot be saved is reported and not shown', async () => {
    const { database } = await renderPlan();
    jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
    await pressButton('3 of 4 packed');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Woollen blankets' }));

    expect(await screen.findByText(/Couldn’t save that tick/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Woollen blankets' })).not.toBeChecked();
  });
});

describe('the official link', () => {
  test('follows the state of the plan, not the region of the user', async () => {
    const { services } = await renderPlan(
      createReadyPlan({ property: { ...readyPlan.property, state: 'WA' } }),
    );

    await userEvent.press(screen.getByRole('link', { name: /official site/ }));

    expect(services.links.openedUrls).toEqual(['https://www.emergency.wa.gov.au/']);
  });

  test('follows the switcher of a Travelling plan, which does not edit the plan', async () => {
    await renderPlan(createReadyPlan({ scenario: 'Travelling' }));

    await pressButton(/Change state/);
    await userEvent.press(screen.getByRole('radio', { name: 'Tasmania' }));

    expect(await screen.findByRole('link', { name: /TasALERT/ })).toBeOnTheScreen();
    expect(screen.getByText(/Kinglake VIC/)).toBeOnTheScreen();
  });
});

describe('Duplicate', () => {
  test('opens a draft copy', async () => {
    await renderPlan();

    await pressButton('More actions');
    await pressButton(/Duplicate/);

    expect(
      await screen.findByRole('heading', { name: 'Home on a workday (copy)' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('names the limit when there are 20 plans', async () => {
    await renderPlan(readyPlan, Array(19).fill({ plan: createDraftPlan() }));

    await pressButton('More actions');
    await pressButton(/Duplicate/);

    expect(await screen.findByText(/You can keep up to 20 plans/)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('keeps the plan when cancelled', async () => {
    await renderPlan();

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Home on a workday' })).toBeOnTheScreen();
  });

  test('is reversed by Undo', async () => {
    await renderPlan();
    await deletePlan();
    await screen.findByText('No plans yet');

    await pressButton('Undo');

    expect(await screen.findByText('Home on a workday')).toBeOnTheScreen();
  });

  test('is reversed from Recently deleted 29 days later', async () => {
    const { services } = await renderPlan();
    await deletePlan();
    await screen.findByText('No plans yet');
    await screen.unmountAsync();
    services.clock.setTime('2027-02-08T00:00:00Z');
    await launchApp(services, '/recently-deleted');
    expect(screen.getByText(/1 day left/)).toBeOnTheScreen();

    await pressButton('Restore Home on a workday');
    await screen.findByText('No deleted plans');
    await pressButton('Back');

    expect(await screen.findByText('Home on a workday')).toBeOnTheScreen();
  });

  test('cannot be reversed after 30 days', async () => {
    const { services } = await renderPlan();
    await deletePlan();
    await screen.findByText('No plans yet');
    await screen.unmountAsync();
    services.clock.setTime('2027-02-10T00:00:00Z');

    await launchApp(services, '/recently-deleted');

    expect(screen.getByText('No deleted plans')).toBeOnTheScreen();
  });
});
