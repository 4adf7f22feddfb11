import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { addDestination, moveDestinationFirst } from '@/domain/answer-edits';
import { useServices } from '@/services/services-context';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { LIMITS } from '@/shared/generated/reference';

import { AnswerField } from './AnswerField';
import { RowCard } from './RowCard';
import { useAnswer, useDraftActions } from '../hooks/useDraft';
import { useRemoveRow } from '../hooks/useRemoveRow';

const MAX_COUNT = LIMITS.count.destinations;

export function DestinationList(): ReactElement {
  const { generateId } = useServices();
  const { updateAnswers } = useDraftActions();
  const ids = useAnswer(useShallow(({ destinations }) => destinations.map(({ id }) => id)));
  const removeRow = useRemoveRow({
    path: 'destinations',
    maxCount: MAX_COUNT,
    message: 'Place removed',
  });
  const [addedId, setAddedId] = useState<string>();

  function addRow(): void {
    const id = generateId();
    setAddedId(id);
    updateAnswers((answers) => addDestination(answers, id));
  }

  return (
    <>
      {ids.map((id, index) => (
        <RowCard
          key={id}
          title={`Place ${index + 1}`}
          actions={
            <>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Make place ${index + 1} the first choice`}
                  variant="plain"
                  onPress={() => updateAnswers((answers) => moveDestinationFirst(answers, id))}
                />
              )}
              {ids.length > 1 && (
                <IconButton
                  icon="trash-2"
                  label={`Remove place ${index + 1}`}
                  variant="plain"
                  onPress={() => removeRow(index)}
                />
              )}
            </>
          }
        >
          <AnswerField
            path={`destinations[${index}].name`}
            label="Place to go"
            aria-label={`Place to go ${index + 1}`}
            placeholder="Such as Nan’s place in town"
            autoFocus={id === addedId}
          />
          <AnswerField
            path={`destinations[${index}].route`}
            label="Route (optional)"
            aria-label={`Route (optional) to place ${index + 1}`}
            placeholder="The roads you’ll take"
            multiline
          />
        </RowCard>
      ))}
      {ids.length < MAX_COUNT && (
        <Button
          label={ids.length > 0 ? 'Add another place' : 'Add a place'}
          icon="plus"
          variant="tonal"
          onPress={addRow}
        />
      )}
    </>
  );
}
