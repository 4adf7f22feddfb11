import fc from 'fast-check';
import { getIn, setIn } from 'formik';

import { createLargestPlan, createReadyPlan } from '@/dev/sample-plans';

import { getAnswers, normaliseAnswers } from '../plan-answers';
import { findOverlongStep, STEP_SCHEMAS } from '../plan-validation';

const answers = getAnswers(createReadyPlan());

const TEXT_FIELDS = [
  ['name', 60, 1],
  ['property.label', 80, 2],
  ['property.address', 200, 2],
  ['property.locality', 80, 2],
  ['household.notes', 500, 3],
  ['household.animalPlan', 300, 3],
  ['trigger.leaveWhen', 200, 6],
  ['trigger.transportPlan', 300, 6],
  ['trigger.backupShelter', 300, 6],
  ['trigger.kitItems[0].label', 80, 6],
  ['destinations[0].name', 80, 6],
  ['destinations[0].route', 300, 6],
  ['contacts[0].name', 80, 6],
  ['contacts[0].phone', 30, 6],
  ['contacts[0].role', 80, 6],
] as const;

describe('normaliseAnswers', () => {
  it('leaves a plan at every limit unchanged', () => {
    const largestAnswers = getAnswers(createLargestPlan());
    expect(normaliseAnswers(largestAnswers)).toEqual(largestAnswers);
  });

  it.each(TEXT_FIELDS)('truncates %s to %i code points', (path, limit) => {
    const normalised = normaliseAnswers(setIn(answers, path, '🐨'.repeat(limit + 1)));
    expect(getIn(normalised, path)).toBe('🐨'.repeat(limit));
  });

  it('removes NUL and unpaired surrogates, and keeps emoji and other scripts', () => {
    const name = ' Nan\u0000’s \ud83d家 👨‍👩‍👧\udc28 ';
    expect(normaliseAnswers({ ...answers, name }).name).toBe('Nan’s 家 👨‍👩‍👧');
  });

  it('stores blank optional text as null', () => {
    expect(normaliseAnswers(setIn(answers, 'household.notes', ' \n')).household.notes).toBeNull();
  });

  it('drops a blank destination and renumbers the rest', () => {
    const edited = setIn(answers, 'destinations[0]', { id: 'a', name: '', route: ' ', order: 1 });
    expect(normaliseAnswers(edited).destinations).toEqual([
      { ...answers.destinations[1], order: 1 },
    ]);
  });

  it('keeps a destination that has only a route', () => {
    expect(normaliseAnswers(setIn(answers, 'destinations[0].name', '')).destinations).toHaveLength(
      2,
    );
  });

  it('limits specialNeeds to people', () => {
    const edited = setIn(answers, 'household.specialNeeds', 9);
    expect(normaliseAnswers(edited).household.specialNeeds).toBe(4);
  });

  it('turns any UTF-16 input into well-formed text that is within its limit and stable', () => {
    const codeUnit = fc.oneof(fc.nat(0x20), fc.integer({ min: 0xd7f0, max: 0xe010 }));
    const text = fc
      .array(codeUnit, { maxLength: 700, size: 'max' })
      .map((units) => String.fromCharCode(...units));

    fc.assert(
      fc.property(fc.constantFrom(...TEXT_FIELDS), text, ([path], value) => {
        const normalised = normaliseAnswers(setIn(answers, path, value));
        expect(JSON.stringify(normalised)).not.toMatch(/\\u(0000|d[89a-f])/);
        expect(findOverlongStep(normalised)).toBeUndefined();
        expect(normaliseAnswers(normalised)).toEqual(normalised);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('validation', () => {
  it.each(TEXT_FIELDS)('accepts %s at %i code points, ignoring outer spaces', (path, limit) => {
    expect(findOverlongStep(setIn(answers, path, ` ${'🐨'.repeat(limit)} `))).toBeUndefined();
  });

  it.each(TEXT_FIELDS)('finds %s beyond %i code points on step %i', (path, limit, step) => {
    expect(findOverlongStep(setIn(answers, path, 'a'.repeat(limit + 1)))).toBe(step);
  });

  it('names the excess and the limit', () => {
    expect(() => STEP_SCHEMAS[1].validateSync({ name: 'a'.repeat(63) })).toThrow(
      'This is 3 characters too long. The limit is 60.',
    );
  });

  it.each([
    ['', true],
    ['(03) 5550 1234', true],
    ['ask Nan', false],
  ])('treats the phone %j as valid: %s', (phone, expected) => {
    expect(STEP_SCHEMAS[6].isValidSync(setIn(answers, 'contacts[0].phone', phone))).toBe(expected);
  });
});
