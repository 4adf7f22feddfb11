import { createDefendPlan } from '@/dev/sample-plans';
import eligibilityCases from '@/server/content/reference/eligibility-cases.json';

import {
  getDefendBlockers,
  getDefenderRequirements,
  getEffectiveDecision,
  isEligibleToDefend,
} from '../eligibility';
import { createEmptyPlan } from '../plan';

type Answer = boolean | null;

interface Inputs {
  mobilityOk: Answer;
  trainedDefender: Answer;
  specialNeeds: number | null;
  prepItems: Answer[];
}

const ANSWERS = [true, false, null];
const defendPlan = createDefendPlan();

function createInputs({ specialNeeds, mobilityOk, trainedDefender, prepItems }: Inputs) {
  return {
    household: { ...defendPlan.household, specialNeeds },
    assessment: { mobilityOk, trainedDefender, prepItems },
  };
}

function createAnswerLists(length: number): Answer[][] {
  if (length === 0) return [[]];
  return createAnswerLists(length - 1).flatMap((list) =>
    ANSWERS.map((answer) => [...list, answer]),
  );
}

describe('isEligibleToDefend', () => {
  it('accepts exactly nine of all 236,196 combinations, unanswered inputs included', () => {
    const combinations = createAnswerLists(10).flatMap(
      ([mobilityOk, trainedDefender, ...prepItems]) =>
        [0, 1, 20, null].map(
          (specialNeeds) => ({ mobilityOk, trainedDefender, specialNeeds, prepItems }) as Inputs,
        ),
    );
    const expected = [-1, 0, 1, 2, 3, 4, 5, 6, 7].map((failedIndex) => ({
      mobilityOk: true,
      trainedDefender: true,
      specialNeeds: 0,
      prepItems: Array.from({ length: 8 }, (_, index) => index !== failedIndex),
    }));

    const eligible = combinations.filter((inputs) => isEligibleToDefend(createInputs(inputs)));

    expect(combinations.length).toBe(236_196);
    expect(eligible).toHaveLength(expected.length);
    expect(eligible).toEqual(expect.arrayContaining(expected));
  });

  it.each(eligibilityCases)('agrees with the server: $name', ({ eligible, ...inputs }) => {
    expect(isEligibleToDefend(createInputs(inputs))).toBe(eligible);
  });
});

describe('getDefendBlockers', () => {
  it('lists every failed input', () => {
    const inputs = createInputs({
      specialNeeds: 2,
      mobilityOk: false,
      trainedDefender: false,
      prepItems: [true, true, true, true, true, false, false, false],
    });

    expect(getDefendBlockers(inputs)).toEqual([
      '2 people need extra help',
      'Not everyone can move quickly without help',
      'No one is fit, trained and equipped to defend',
      'You’ve done 5 of 8 property checks. You need at least 7.',
    ]);
  });

  it('describes an unanswered input as unanswered, not as a No', () => {
    expect(getDefendBlockers(createEmptyPlan(new Date(0)))).toEqual([
      'You haven’t said if anyone needs extra help',
      'You haven’t said if everyone can move quickly',
      'You haven’t said if someone can defend',
      '8 property checks aren’t answered',
    ]);
  });
});

describe('getEffectiveDecision', () => {
  const assessment = { ...defendPlan.assessment, mobilityOk: false };

  it('keeps StayAndDefend for an eligible household', () => {
    expect(getEffectiveDecision(defendPlan)).toBe('StayAndDefend');
  });

  it('ignores a stale eligibleToDefend flag', () => {
    expect(getEffectiveDecision(createDefendPlan({ assessment }))).toBe('Undecided');
  });

  it('keeps LeaveEarly for an ineligible household', () => {
    const plan = createDefendPlan({ assessment, decision: 'LeaveEarly' });
    expect(getEffectiveDecision(plan)).toBe('LeaveEarly');
  });
});

describe('getDefenderRequirements', () => {
  it.each([
    ['VIC', '10,000 L'],
    ['WA', '20,000 L'],
    [null, '20,000 L'],
  ] as const)('asks a household in %s for %s', (state, volume) => {
    expect(getDefenderRequirements(state)).toContainEqual(expect.stringContaining(volume));
  });
});
