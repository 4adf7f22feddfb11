import { setIn } from 'formik';

import { createReadyPlan } from '@/dev/sample-plans';

import { addContact, moveDestinationFirst } from '../answer-edits';
import { mergeAnswers } from '../merge-answers';
import { getAnswers } from '../plan-answers';

const base = getAnswers(createReadyPlan());

describe('mergeAnswers', () => {
  it.each([
    ['name', 'Edited', 'scenario', 'Other'],
    ['household.people', 6, 'household.pets', 0],
    ['assessment.prepItems[0]', false, 'assessment.prepItems[1]', false],
    ['trigger.leaveWhen', 'Edited', 'trigger.kitItems[0].packed', false],
    ['destinations[0].name', 'Edited', 'destinations[0].route', 'Remote'],
  ])(
    'applies %s = %j and keeps the target’s %s',
    (editedPath, editedValue, targetPath, targetValue) => {
      const edited = setIn(base, editedPath, editedValue);
      const target = setIn(base, targetPath, targetValue);
      expect(mergeAnswers({ base, edited, target })).toEqual(
        setIn(target, editedPath, editedValue),
      );
    },
  );

  it('prefers the edit when both sides changed a field', () => {
    const merged = mergeAnswers({
      base,
      edited: { ...base, name: 'Edited' },
      target: { ...base, name: 'Remote' },
    });
    expect(merged.name).toBe('Edited');
  });

  it('keeps the rows that each side added', () => {
    const merged = mergeAnswers({
      base,
      edited: addContact(base, 'a'),
      target: addContact(base, 'b'),
    });
    expect(merged.contacts.slice(1).map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('removes a row that the edit removed', () => {
    expect(
      mergeAnswers({ base, edited: { ...base, contacts: [] }, target: base }).contacts,
    ).toEqual([]);
  });

  it('restores a row that the target removed only if it was edited', () => {
    const edited = setIn(base, 'destinations[1].route', 'Edited');
    const merged = mergeAnswers({ base, edited, target: { ...base, destinations: [] } });
    expect(merged.destinations).toEqual([edited.destinations[1]]);
  });

  it('follows the edited row order', () => {
    const edited = moveDestinationFirst(base, base.destinations[1]!.id);
    const merged = mergeAnswers({ base, edited, target: base });
    expect(merged.destinations.map(({ name }) => name)).toEqual([
      'Eltham Library',
      'Nan’s place, Preston',
    ]);
  });
});
