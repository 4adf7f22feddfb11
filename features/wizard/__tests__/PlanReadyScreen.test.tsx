import { screen } from '@testing-library/react-native';

import { createDraftPlan, createReadyPlan } from '@/dev/sample-plans';
import { renderApp } from '@/test/render-app';

import { PLAN_ID, pressControl } from './wizard-driver';

function renderPlanReady(plan = createReadyPlan()) {
  return renderApp({ path: `/plans/${PLAN_ID}/ready`, plans: [{ id: PLAN_ID, plan }] });
}

it('opens Send to family', async () => {
  await renderPlanReady();
  await pressControl('button', /Send it to your family/);
  expect(await screen.findByRole('heading', { name: 'Send to family' })).toBeOnTheScreen();
});

it('exports the PDF', async () => {
  const { services } = await renderPlanReady();
  await pressControl('button', /Print it/);
  expect(services.pdfExporter.exportedDocuments).toHaveLength(1);
});

it('offers reminders', async () => {
  await renderPlanReady();
  expect(await screen.findByRole('switch', { name: /Notify me/ })).not.toBeChecked();
});

it('leads to Plan Detail', async () => {
  await renderPlanReady();
  await pressControl('button', 'View your plan');
  expect(await screen.findByRole('heading', { name: 'Home on a workday' })).toBeOnTheScreen();
});

it('never calls a draft ready', async () => {
  await renderPlanReady(createDraftPlan());
  expect(await screen.findByRole('heading', { name: 'Summer at the coast' })).toBeOnTheScreen();
  expect(screen.queryByText('Your plan is ready')).toBeNull();
});
