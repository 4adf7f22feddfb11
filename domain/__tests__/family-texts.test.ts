import { createReadyPlan } from '@/dev/sample-plans';

import { buildFamilyTexts, getTextableContacts } from '../family-texts';
import { createEmptyPlan } from '../plan';

const plan = createReadyPlan();
const [destination] = plan.destinations;

describe('buildFamilyTexts', () => {
  it('says where the household is going, has arrived or is sheltering', () => {
    expect(buildFamilyTexts(plan, destination, false).map(({ body }) => body)).toEqual([
      'Leaving for Nan’s place, Preston. Route: Whittlesea Rd, then Plenty Rd.',
      'Arrived at Nan’s place, Preston.',
      'Sheltering at 12 Example Road, Kinglake VIC. Backup shelter: The laundry, which has a door to the outside.',
    ]);
  });

  it('marks both ends of every practice text', () => {
    const bodies = buildFamilyTexts(plan, destination, true).map(({ body }) => body);

    expect(bodies).toEqual(
      Array(3).fill(expect.stringMatching(/^Practice only\..*\(Practice only\)$/)),
    );
  });

  it('omits a blank route', () => {
    const [leavingText] = buildFamilyTexts(plan, { ...destination!, route: ' ' }, false);

    expect(leavingText?.body).toBe('Leaving for Nan’s place, Preston.');
  });

  it('names the property by its label when it has no street address', () => {
    const property = { ...plan.property, label: 'The farm', address: null };

    expect(buildFamilyTexts({ ...plan, property }, undefined, false)[0]?.body).toMatch(
      /^Sheltering at The farm, Kinglake VIC\./,
    );
  });

  it('offers only the sheltering text for an empty plan', () => {
    expect(buildFamilyTexts(createEmptyPlan(new Date()), undefined, false)).toMatchObject([
      { body: 'Sheltering at our place.' },
    ]);
  });
});

describe('getTextableContacts', () => {
  it('omits 000 and contacts with no number', () => {
    const contacts = ['000', '', '0491 570 156'].map((phone) => ({ ...plan.contacts[0]!, phone }));

    expect(getTextableContacts({ ...plan, contacts })).toMatchObject([{ phone: '0491 570 156' }]);
  });
});
