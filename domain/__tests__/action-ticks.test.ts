import { getTickedTaskIds, toggleTick } from '../action-ticks';

const TICK_TIME = new Date('2027-01-10T00:00:00Z');
const ticks = toggleTick([], 'plan', 'kit', TICK_TIME);

describe('getTickedTaskIds', () => {
  it.each([
    [['kit'], '2027-01-10T23:59:59Z'],
    [[], '2027-01-11T00:00:00Z'],
    [[], '2026-01-10T00:00:00Z'],
  ])('returns %j at %s', (expectedIds, time) => {
    expect(getTickedTaskIds(ticks, 'plan', new Date(time))).toEqual(expectedIds);
  });

  it('omits the ticks of another plan', () => {
    expect(getTickedTaskIds(ticks, 'otherPlan', TICK_TIME)).toEqual([]);
  });
});

describe('toggleTick', () => {
  it('removes a current tick', () => {
    expect(toggleTick(ticks, 'plan', 'kit', TICK_TIME)).toEqual([]);
  });

  it('replaces an expired tick with a new one', () => {
    const tickedAt = '2027-01-12T00:00:00.000Z';

    expect(toggleTick(ticks, 'plan', 'kit', new Date(tickedAt))).toEqual([
      { planId: 'plan', taskId: 'kit', tickedAt },
    ]);
  });
});
