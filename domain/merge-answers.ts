import isEqual from 'fast-deep-equal';

import type { Assessment } from './plan';
import type { PlanAnswers } from './plan-answers';

/** A three-way merge: the changes from `base` to `edited` are applied to `target`. */
interface MergeInputs<Value> {
  base: Value;
  edited: Value;
  target: Value;
}

function selectField<Value, Key extends keyof Value>(
  { base, edited, target }: MergeInputs<Value>,
  key: Key,
): MergeInputs<Value[Key]> {
  return { base: base[key], edited: edited[key], target: target[key] };
}

function mergeValue<Value>({ base, edited, target }: MergeInputs<Value>): Value {
  return isEqual(base, edited) ? target : edited;
}

function mergeFields<Value extends object>(inputs: MergeInputs<Value>): Value {
  const merged = { ...inputs.target };
  for (const key of Object.keys(merged) as (keyof Value)[]) {
    merged[key] = mergeValue(selectField(inputs, key));
  }
  return merged;
}

function mergeAssessment(inputs: MergeInputs<Assessment>): Assessment {
  const { base, edited, target } = selectField(inputs, 'prepItems');
  const prepItems = edited.map((answer, index) =>
    answer === base[index] ? (target[index] ?? null) : answer,
  );
  return { ...mergeFields(inputs), prepItems };
}

/** Matches rows by id. An edited row survives its removal from `target`. */
function mergeRows<Row extends { id: string }>({
  base,
  edited,
  target,
}: MergeInputs<Row[]>): Row[] {
  if (isEqual(base, edited)) return target;

  const findRow = (rows: Row[], { id }: Row): Row | undefined => rows.find((row) => row.id === id);
  const editedRows = edited.flatMap((row) => {
    const baseRow = findRow(base, row);
    const targetRow = findRow(target, row);
    if (baseRow && targetRow) return mergeFields({ base: baseRow, edited: row, target: targetRow });
    return isEqual(baseRow, row) ? [] : row;
  });
  const addedRows = target.filter((row) => !findRow(base, row) && !findRow(edited, row));
  return [...editedRows, ...addedRows];
}

/** Returns `target` with only the fields that differ between `base` and `edited` replaced. */
export function mergeAnswers(inputs: MergeInputs<PlanAnswers>): PlanAnswers {
  return {
    name: mergeValue(selectField(inputs, 'name')),
    scenario: mergeValue(selectField(inputs, 'scenario')),
    decision: mergeValue(selectField(inputs, 'decision')),
    property: mergeFields(selectField(inputs, 'property')),
    household: mergeFields(selectField(inputs, 'household')),
    assessment: mergeAssessment(selectField(inputs, 'assessment')),
    trigger: mergeFields(selectField(inputs, 'trigger')),
    destinations: mergeRows(selectField(inputs, 'destinations')),
    contacts: mergeRows(selectField(inputs, 'contacts')),
  };
}
