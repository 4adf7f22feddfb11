import { expect, test, type Page } from '@playwright/test';

import { createDefendPlan, createLargestPlan, createReadyPlan } from '@/dev/sample-plans';

import { openApp, setOffline, setTextScale } from './support/app';

const PLANS = [{ plan: createReadyPlan() }];

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openActionMode(page: Page) {
  await getButton(page, /^Use this plan now/).click();
  await expect(getButton(page, 'Call 000')).toBeVisible();
}

function getSmsDrafts(page: Page) {
  return page.evaluate(() => window.saltbushPreview.services.sms.drafts);
}

/** Returns the text of each visible element that extends past either side of the window. */
function getOverflowingTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1
        );
      })
      .map((element) => element.textContent),
  );
}

test('action mode: one tap from Home on a cold start, offline, with an expired session', async ({
  page,
}) => {
  await openApp(page, { api: 'inMemory', email: 'resident@example.com', plans: PLANS });
  await page.evaluate(() => window.saltbushPreview.api!.revokeAllSessions());
  await page.reload();
  await expect(page.getByText(/sign in again/i).first()).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await expect(getButton(page, /^Use this plan now/)).toBeInViewport();

  await openActionMode(page);

  await expect(page.getByText('Nan’s place, Preston')).toBeInViewport();
});

test('action mode: shelter guidance with Call 000 is one tap from Home, with no plan', async ({
  page,
}) => {
  await openApp(page);
  await setOffline(page, true);
  await page.reload();

  await getButton(page, 'Fire nearby?').click();
  await getButton(page, 'Call 000').click();

  await expect(page.getByRole('heading', { name: 'In a house' })).toBeInViewport();
  expect(await page.evaluate(() => window.saltbushPreview.services.links.dialledNumbers)).toEqual([
    '000',
  ]);
});

test('action mode: a defend plan opens with the leave-on-Catastrophic rule', async ({ page }) => {
  await openApp(page, { plans: [{ plan: createDefendPlan() }] });

  await openActionMode(page);

  await expect(page.getByRole('heading').first()).toHaveText(
    /^Catastrophic day: leave the night before/,
  );
});

test('action mode: a plan that loses its eligibility shows leave-early guidance', async ({
  page,
}) => {
  await openApp(page, { plans: [{ plan: createDefendPlan() }] });
  await page.getByText('Weekend on the farm').click();
  await getButton(page, 'Edit: Safety assessment').click();
  await page
    .getByRole('radiogroup', { name: /move quickly/ })
    .getByRole('radio', { name: 'No' })
    .click();
  await getButton(page, /exit|close/i).click();
  await expect(page.getByText('Your safety answers have changed.')).toBeVisible();

  await openActionMode(page);

  await expect(page.getByRole('heading').first()).toHaveText('Leave early');
});

test('action mode: ticks survive a restart', async ({ page }) => {
  await openApp(page, { plans: PLANS });
  await openActionMode(page);
  const task = page.getByRole('checkbox', { name: 'Medicines and scripts' });
  await task.click();
  await expect(task).toBeChecked();

  await page.reload();

  await expect(task).toBeChecked();
});

test('action mode: a practice text is marked, and a real one is one tap away', async ({ page }) => {
  await openApp(page, { plans: PLANS });
  await page.getByText('Home on a workday').click();
  await getButton(page, /Do a practice run/).click();

  await getButton(page, 'Text family').click();
  await getButton(page, /^Arrived/).click();
  await getButton(page, /Real fire\?/).click();
  await getButton(page, 'Text family').click();
  await getButton(page, /^Arrived/).click();

  expect(await getSmsDrafts(page)).toEqual([
    {
      recipients: ['0491570156'],
      body: 'Practice only. This is not real. Arrived at Nan’s place, Preston. (Practice only)',
    },
    { recipients: ['0491570156'], body: 'Arrived at Nan’s place, Preston.' },
  ]);
});

test('action mode: a screen reader meets the most urgent things first', async ({ page }) => {
  await openApp(page, { plans: PLANS });

  await openActionMode(page);

  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - button "Close"
    - button /Don’t drive/
    - 'heading "Your plan: leave early" [level=1]'
    - link "Check VicEmergency"
    - heading "Go to" [level=2]
    - button "Text family"
    - heading "Before you go" [level=2]
    - checkbox /Emergency kit/
    - heading "People to call" [level=2]
    - button /Call Nan/
    - button "Too late to leave?"
    - button "Call 000"
  `);
});

test.describe('at 200% text on a 320-point screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => setTextScale(page, 2));

  test('action mode: "Fire nearby?" and then Call 000 need no scrolling', async ({ page }) => {
    await openApp(page, { plans: PLANS });
    await expect(getButton(page, 'Fire nearby?')).toBeInViewport({ ratio: 1 });

    await getButton(page, 'Fire nearby?').click();

    await expect(getButton(page, 'Call 000')).toBeInViewport({ ratio: 1 });
    expect(await getOverflowingTexts(page)).toEqual([]);
  });

  for (const plan of [createLargestPlan(), createDefendPlan()]) {
    test(`action mode: no text is cut off for a ${plan.decision} plan`, async ({ page }) => {
      await openApp(page, { plans: [{ plan }] });

      await openActionMode(page);

      await expect(getButton(page, 'Call 000')).toBeInViewport({ ratio: 1 });
      expect(await getOverflowingTexts(page)).toEqual([]);
    });
  }
});
