import { expect, test, type Page } from '@playwright/test';

import { createDefendPlan, createLargestPlan } from '@/dev/sample-plans';
import type { Plan } from '@/domain/plan';
import { createPlanPdf } from '@/features/sharing/pdf/plan-pdf';
import { LIMITS } from '@/shared/generated/reference';

import { DOCUMENT_PLANS } from './support/sharing';

/** How much larger WebKit prints than Chromium. */
const WEBKIT_PRINT_SCALE = 1.07;

/** A defend plan whose fridge page has every text at `fraction` of its limit, made of `pattern`. */
function createFilledPlan(pattern: string, fraction: number): Plan {
  const fill = (length: number) => [...pattern.repeat(length)].slice(0, length * fraction).join('');
  const { planName, shortText, address, leaveWhen, longAnswer, route, phone } = LIMITS.length;
  const { destinations, contacts } = createLargestPlan();
  const plan = createDefendPlan({ status: 'NeedsReview', name: fill(planName) });
  const name = fill(shortText);
  return {
    ...plan,
    property: {
      ...plan.property,
      label: name,
      locality: name,
      address: fill(address),
      state: 'NSW',
    },
    trigger: {
      kitItems: [],
      leaveWhen: fill(leaveWhen),
      transportPlan: fill(longAnswer),
      backupShelter: fill(longAnswer),
    },
    destinations: destinations.map((destination) => ({ ...destination, name, route: fill(route) })),
    contacts: contacts.map((contact) => ({
      ...contact,
      name,
      role: name,
      phone: '0'.repeat(phone),
    })),
  };
}

async function countFridgePages(page: Page, plan: Plan): Promise<number | undefined> {
  await page.setContent(createPlanPdf(plan, 'VIC').html);
  await page.addStyleTag({ content: '.details { display: none }' });
  const pdf = await page.pdf({ preferCSSPageSize: true, scale: WEBKIT_PRINT_SCALE });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

for (const [name, plan] of Object.entries(DOCUMENT_PLANS)) {
  test(`the fridge page of the ${name} plan is one page`, async ({ page }) => {
    expect(await countFridgePages(page, plan)).toBe(1);
  });
}

const TEXT_PATTERNS = {
  words: 'Down the Whittlesea road ',
  capitals: 'DOWN THE MAIN ROAD NOW ',
  'one wide word': 'W',
  'line breaks': 'Go\n',
  Chinese: '沿着主路走',
  emoji: '🏡',
};

for (const [name, pattern] of Object.entries(TEXT_PATTERNS)) {
  test(`the fridge page is one page when filled with ${name}`, async ({ page }) => {
    for (const fraction of [0.1, 0.3, 0.6, 1]) {
      const pageCount = await countFridgePages(page, createFilledPlan(pattern, fraction));
      expect.soft(pageCount, `fraction ${fraction}`).toBe(1);
    }
  });
}

test('no text runs past the edge of the page', async ({ page }) => {
  await page.setContent(createPlanPdf(createFilledPlan('W', 1), 'VIC').html);

  const { scrollWidth, clientWidth } = await page.evaluate(() => {
    const { scrollWidth, clientWidth } = document.documentElement;
    return { scrollWidth, clientWidth };
  });
  expect(scrollWidth).toBe(clientWidth);
});
