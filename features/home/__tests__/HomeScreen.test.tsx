import { screen, userEvent } from '@testing-library/react-native';

import { createDefendPlan, createDraftPlan, createReadyPlan } from '@/dev/sample-plans';
import { renderApp } from '@/test/render-app';

const TWENTY_PLANS = Array.from({ length: 20 }, (_, index) => ({
  plan: createReadyPlan({ name: `Plan ${index + 1}` }),
}));

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('with no plans, Home offers to create one', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'No plans yet' })).toBeOnTheScreen();

  await pressButton('Create a plan');

  expect(await screen.findByText(/Step 1 of 7/)).toBeOnTheScreen();
});

test('a card shows the progress, name, property, decision and status', async () => {
  await renderApp({ plans: [{ plan: createDraftPlan() }] });

  expect(screen.getByRole('button', { name: /Summer at the coast/ })).toHaveTextContent(
    /57%Summer at the coastBeach shack · Not decidedDraft/,
  );
});

test('finished plans come before drafts', async () => {
  await renderApp({ plans: [{ plan: createDraftPlan() }, { plan: createDefendPlan() }] });

  expect(screen.getAllByText(/^(Summer|Weekend) /)[0]).toHaveTextContent('Weekend on the farm');
});

test('only a plan with a destination can be used now', async () => {
  await renderApp({ plans: [{ plan: createDraftPlan() }, { plan: createReadyPlan() }] });

  expect(screen.getByRole('button', { name: /Use this plan now/ })).toHaveAccessibleName(
    'Use this plan now: Home on a workday',
  );
});

test('a card opens its plan', async () => {
  await renderApp({ plans: [{ plan: createDraftPlan() }] });

  await pressButton(/Summer at the coast/);

  expect(await screen.findByRole('heading', { name: 'Summer at the coast' })).toBeOnTheScreen();
});

test('the banner opens the official site of the region', async () => {
  const { services } = await renderApp({ settings: { region: 'TAS' } });

  await userEvent.press(screen.getByRole('link', { name: /For warnings, use the official site/ }));

  expect(services.links.openedUrls).toEqual(['https://alert.tas.gov.au/']);
});

test('a plan reviewed over a year ago prompts a review and stays Ready', async () => {
  await renderApp({
    plans: [{ plan: createReadyPlan({ reviewedAt: '2025-12-01T00:00:00.000Z' }) }],
  });
  expect(screen.getByText('Ready')).toBeOnTheScreen();

  await pressButton(/Time for a yearly review/);

  expect(await screen.findByText(/Step 7 of 7/)).toBeOnTheScreen();
});

test('a recently reviewed plan has no prompt', async () => {
  await renderApp({ plans: [{ plan: createReadyPlan() }] });

  expect(screen.queryByText('Time for a yearly review')).not.toBeOnTheScreen();
});

test('a 21st plan is refused before the wizard opens', async () => {
  await renderApp({ plans: TWENTY_PLANS });

  await pressButton('New plan');

  expect(await screen.findByText(/You can keep up to 20 plans/)).toBeOnTheScreen();
  expect(screen.queryByText(/Step 1 of 7/)).not.toBeOnTheScreen();
});
