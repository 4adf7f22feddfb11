import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addKitItems } from '@/domain/answer-edits';
import { getMissingKitItems } from '@/domain/emergency-kit';
import { TEXT_LIMITS } from '@/domain/plan-answers';
import { describeKit } from '@/domain/plan-summary';
import { countExcessLength } from '@/domain/plan-validation';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { PressableFade } from '@/shared/components/PressableFade';
import { CheckboxRow } from '@/shared/components/SelectionRows';
import { MIN_TARGET_SIZE, SPACING } from '@/shared/constants/layout';
import { LIMITS } from '@/shared/generated/reference';
import { formatCount } from '@/shared/utils/text';

import { AnswerField } from './AnswerField';
import { useAnswer, useDraftActions, useSetAnswer } from '../hooks/useDraft';
import { useRemoveRow } from '../hooks/useRemoveRow';

const MAX_COUNT = LIMITS.count.kitItems;

export function KitList(): ReactElement {
  const { updateAnswers } = useDraftActions();
  const itemCount = useAnswer(({ trigger }) => trigger.kitItems.length);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function addItem(): void {
    setEditedIndex(itemCount);
    updateAnswers((answers) => addKitItems(answers, [{ label: '', packed: false }]));
  }

  return (
    <>
      {itemCount > 0 && (
        <RowGroup>
          {Array.from({ length: itemCount }, (_, index) => (
            <KitRow
              key={index}
              index={index}
              isEditing={index === editedIndex}
              onEdit={setEditedIndex}
            />
          ))}
        </RowGroup>
      )}
      <PackedCount />
      {itemCount < MAX_COUNT && (
        <>
          <Button label="Add an item" icon="plus" variant="tonal" onPress={addItem} />
          <SuggestionsButton />
        </>
      )}
    </>
  );
}

function PackedCount(): ReactElement | null {
  const summary = useAnswer(({ trigger }) => describeKit(trigger.kitItems));
  if (summary === null) return null;
  return (
    <AppText variant="caption" color="textSecondary" style={styles.count}>
      {summary}
    </AppText>
  );
}

function SuggestionsButton(): ReactElement | null {
  const { updateAnswers } = useDraftActions();
  const missingCount = useAnswer((answers) => getMissingKitItems(answers).length);
  if (missingCount === 0) return null;
  return (
    <Button
      label={`Add ${formatCount(missingCount, 'suggested item')}`}
      variant="text"
      onPress={() => updateAnswers((answers) => addKitItems(answers, getMissingKitItems(answers)))}
    />
  );
}

interface KitRowProps {
  index: number;
  isEditing: boolean;
  /** Opens the editor of the item at `index`, or closes it for null. */
  onEdit: (index: number | null) => void;
}

function KitRow({ index, isEditing, onEdit }: KitRowProps): ReactElement {
  const setAnswer = useSetAnswer();
  const item = useAnswer(({ trigger }) => trigger.kitItems[index]);
  const path = `trigger.kitItems[${index}]`;

  // The editor stays open on a label that cannot be stored as it is.
  if (isEditing || !item?.label.trim() || countExcessLength(item.label, TEXT_LIMITS.kitLabel) > 0) {
    return <KitItemEditor index={index} isEditing={isEditing} onEdit={onEdit} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <CheckboxRow
          title={item.label}
          isChecked={item.packed}
          onPress={() => setAnswer(`${path}.packed`, !item.packed)}
        />
      </View>
      <PressableFade
        aria-label={`Edit ${item.label}`}
        onPress={() => onEdit(index)}
        style={styles.editButton}
      >
        <Icon name="edit-2" size={18} color="textSecondary" />
      </PressableFade>
    </View>
  );
}

function KitItemEditor({ index, isEditing, onEdit }: KitRowProps): ReactElement {
  const removeRow = useRemoveRow({
    path: 'trigger.kitItems',
    maxCount: MAX_COUNT,
    message: 'Item removed',
  });
  const isBlank = useAnswer(({ trigger }) => !trigger.kitItems[index]?.label.trim());

  function removeItem(): void {
    onEdit(null);
    removeRow(index);
  }

  const finishEditing = isBlank ? removeItem : () => onEdit(null);

  return (
    <View style={styles.editor}>
      <AnswerField
        path={`trigger.kitItems[${index}].label`}
        label="Kit item"
        autoFocus={isEditing}
        returnKeyType="done"
        onFocus={() => onEdit(index)}
        onSubmitEditing={finishEditing}
      />
      <View style={styles.editorButtons}>
        <Button label="Remove" variant="danger" size="small" onPress={removeItem} />
        <Button label="Done" variant="tonal" size="small" onPress={finishEditing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  editButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginRight: -SPACING.md,
  },
  editor: { gap: SPACING.sm, paddingVertical: SPACING.md },
  editorButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
