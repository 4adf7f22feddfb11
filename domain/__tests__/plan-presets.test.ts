import { getAnimalPresets, getShelterPresets, getTriggerPresets } from '../plan-presets';
import { classifyTrigger } from '../trigger-check';

describe('getTriggerPresets', () => {
  it.each([...getTriggerPresets('LeaveEarly'), ...getTriggerPresets('StayAndDefend')])(
    'offers "$label", which covers Catastrophic days and passes the plan check',
    ({ text }) => {
      expect(text).toContain('Catastrophic');
      expect(classifyTrigger(text)).toBe('early');
    },
  );

  it.each(['LeaveEarly', 'Undecided'] as const)('always covers Extreme days for %s', (decision) => {
    expect(getTriggerPresets(decision).filter(({ text }) => !text.includes('Extreme'))).toEqual([]);
  });
});

describe('getShelterPresets', () => {
  it('offers travellers no house', () => {
    expect(getShelterPresets('Travelling').map(({ label }) => label)).toEqual([
      'Place of last resort',
      'The car, in a clearing',
    ]);
  });
});

describe('getAnimalPresets', () => {
  it.each([
    [2, false, 'They come with us'],
    [0, true, 'Move stock the day before'],
    [2, true, 'Take pets, move stock'],
  ])('suits %i pets and livestock = %s', (pets, livestock, label) => {
    expect(getAnimalPresets({ pets, livestock })[0]?.label).toBe(label);
  });
});
