import { getShelterGuides } from '../shelter-guidance';

describe('getShelterGuides', () => {
  it.each([
    [null, ['house', 'car', 'open']],
    ['HomeWorkday', ['house', 'car', 'open']],
    ['Travelling', ['car', 'house', 'open']],
  ] as const)('orders the guides for scenario %s', (scenario, expectedIds) => {
    expect(getShelterGuides(scenario, 'VIC').map(({ id }) => id)).toEqual(expectedIds);
  });

  it('tells a traveller first that a caravan is not shelter', () => {
    expect(getShelterGuides('Travelling', 'VIC')[0]?.caution).toMatch(
      /^A caravan is not shelter\./,
    );
  });

  it.each([
    ['SA', 'Bushfire Last Resort Refuge'],
    [null, 'place of last resort'],
  ] as const)('uses the name of a last-resort place for state %s', (state, expectedName) => {
    expect(getShelterGuides(null, state).at(-1)?.steps[0]).toContain(expectedName);
  });
});
