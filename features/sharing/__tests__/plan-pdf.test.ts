import {
  createDefendPlan,
  createDraftPlan,
  createLargestPlan,
  createReadyPlan,
} from '@/dev/sample-plans';
import { createEmptyPlan } from '@/domain/plan';
import { NOTICES } from '@/shared/generated/reference';

import { createPlanPdf } from '../pdf/plan-pdf';

const emptyPlan = createEmptyPlan(new Date('2027-01-08T12:00:00'));

function getFridgePage(html: string) {
  return html.slice(html.indexOf('class="fridge"'), html.indexOf('class="details"'));
}

test('the fridge page holds when, where, who to call, the backup and the official site', () => {
  const plan = createReadyPlan({ updatedAt: emptyPlan.updatedAt });

  const fridgePage = getFridgePage(createPlanPdf(plan, null).html);

  for (const expected of [
    'Ready · Updated Fri 8 Jan 2027',
    plan.trigger.leaveWhen,
    'Nan’s place, Preston',
    'Whittlesea Rd, then Plenty Rd',
    plan.trigger.transportPlan,
    '0491 570 156',
    plan.trigger.backupShelter,
    'https://emergency.vic.gov.au/',
    NOTICES.notAWarning,
  ]) {
    expect(fridgePage).toContain(expected);
  }
});

test('every kit item and the household’s notes follow the fridge page', () => {
  const plan = createLargestPlan();

  const { html } = createPlanPdf(plan, null);

  for (const { label } of plan.trigger.kitItems) expect(html).toContain(label);
  expect(html).toContain(plan.household.notes);
});

test('a defend plan carries both cautions on the fridge page', () => {
  const fridgePage = getFridgePage(createPlanPdf(createDefendPlan(), null).html);

  for (const caution of NOTICES.defendCautions) expect(fridgePage).toContain(caution);
});

test('an ineligible household is never told to stay', () => {
  const plan = createReadyPlan({ decision: 'StayAndDefend' });

  expect(createPlanPdf(plan, null).html).not.toContain('Stay and defend');
});

test('a draft says that it is unfinished', () => {
  expect(createPlanPdf(createDraftPlan(), null).html).toContain(NOTICES.unconfirmedPlan.Draft);
});

test('a plan with no state takes the official site from the user’s region', () => {
  expect(createPlanPdf(emptyPlan, 'WA-South').html).toContain('https://www.emergency.wa.gov.au/');
});

test('an empty plan prints no missing value', () => {
  expect(createPlanPdf(emptyPlan, null).html).not.toMatch(/null|undefined/);
});

test('markup in every text field stays text', () => {
  const markup = '</title><script>{{ 1 }}</script> & "🏡 家"';
  const plan = createReadyPlan();

  const { html } = createPlanPdf(
    {
      ...plan,
      name: markup,
      property: { ...plan.property, label: markup, address: markup, locality: markup },
      household: { ...plan.household, notes: markup, animalPlan: markup },
      trigger: {
        leaveWhen: markup,
        transportPlan: markup,
        backupShelter: markup,
        kitItems: [{ label: markup, packed: false }],
      },
      destinations: [{ id: '1', name: markup, route: markup, order: 1 }],
      contacts: [{ id: '2', name: markup, phone: markup, role: markup }],
    },
    null,
  );

  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;{{ 1 }}&lt;/script&gt; &amp; "🏡 家"');
});

test.each([
  ['Home on a workday', 'Bushfire plan - Home on a workday'],
  ['../Nan’s: 50% <done>?', 'Bushfire plan - Nans 50 done'],
  ['我们的家 🏡', 'Bushfire plan - 我们的家'],
  ['🏡', 'Bushfire plan'],
])('the plan %j is exported as %j', (name, expected) => {
  expect(createPlanPdf(createReadyPlan({ name }), null).baseName).toBe(expected);
});
