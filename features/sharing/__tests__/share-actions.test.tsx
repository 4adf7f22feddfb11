import { screen, waitFor } from '@testing-library/react-native';

import { createReadyPlan } from '@/dev/sample-plans';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

import { createPlanSeed } from './sharing-helpers';

function renderPlanDetail(plan = createReadyPlan()) {
  const seed = createPlanSeed(plan);
  return renderApp({ path: `/plans/${seed.id}`, plans: [seed] });
}

test('Export PDF hands over the plan under its own name', async () => {
  const { services } = await renderPlanDetail();

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(services.pdfExporter.exportedDocuments).toEqual([
      { baseName: 'Bushfire plan - Home on a workday', html: expect.stringContaining('Preston') },
    ]),
  );
});

test('a failed export is shown', async () => {
  const { services } = await renderPlanDetail();
  jest.spyOn(services.pdfExporter, 'exportPdf').mockRejectedValue(new Error('Disk full'));

  await pressButton('Export PDF');

  expect(await screen.findByText(/Couldn’t make the PDF/)).toBeOnTheScreen();
});

test('the status card shows the name and status, and no address', async () => {
  await renderPlanDetail();

  await pressButton('Share status');

  const card = await screen.findByRole('img', { name: /^Status card/ });
  expect(card).toHaveTextContent(/is ready.*Home on a workday.*Ready/);
  expect(card).not.toHaveTextContent(/Example|Kinglake/);
});

test('a plan named after its street reveals it in neither the card nor the share', async () => {
  const { services } = await renderPlanDetail(createReadyPlan({ name: 'Example Rd' }));
  await pressButton('Share status');

  await pressButton('Share card');

  expect(screen.getByRole('img', { name: /^Status card/ })).not.toHaveTextContent(/Example/);
  await waitFor(() =>
    expect(services.imageSharer.sharedImages).toEqual([
      { baseName: 'Our bushfire plan', text: 'Our bushfire plan is ready — have you made yours?' },
    ]),
  );
});

test('a failed share is shown', async () => {
  const { services } = await renderPlanDetail();
  jest.spyOn(services.imageSharer, 'shareView').mockRejectedValue(new Error('No activity'));
  await pressButton('Share status');

  await pressButton('Share card');

  expect(await screen.findByText(/Couldn’t share the card/)).toBeOnTheScreen();
});

test.each(['send', 'share'])('the %s screen explains a missing plan', async (route) => {
  await renderApp({ path: `/plans/${createPlanSeed().id}/${route}` });

  expect(screen.getByRole('heading', { name: 'This plan isn’t here' })).toBeOnTheScreen();
});
