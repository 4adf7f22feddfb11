import { classifyTrigger } from '../trigger-check';
import phrasings from './trigger-phrasings.json';

describe('classifyTrigger', () => {
  it.each(['when we see smoke', 'if the police tell us', 'when we’re told'])(
    'classifies "%s" as late',
    (leaveWhen) => {
      expect(classifyTrigger(leaveWhen)).toBe('late');
    },
  );

  it.each(phrasings.unsound)('flags "%s"', (leaveWhen) => {
    expect(classifyTrigger(leaveWhen)).not.toBe('early');
  });

  it.each(phrasings.sound)('passes "%s"', (leaveWhen) => {
    expect(classifyTrigger(leaveWhen)).toBe('early');
  });

  it.each([...phrasings.soundWithoutCurrentRating, '看到烟的时候'])(
    'classifies "%s" as vague, since it names no rating that the rule knows',
    (leaveWhen) => {
      expect(classifyTrigger(leaveWhen)).toBe('vague');
    },
  );
});
