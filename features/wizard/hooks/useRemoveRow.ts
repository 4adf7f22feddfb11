import { getIn, setIn } from 'formik';

import type { PlanAnswers } from '@/domain/plan-answers';
import { showErrorMessage, showMessage } from '@/shared/utils/messages';

import { useDraftStore } from './useDraft';

interface RemoveRowOptions {
  /** The Formik path of the list. */
  path: string;
  maxCount: number;
  message: string;
}

/** Returns a function that removes the row at `index` from a list of answers and offers Undo. */
export function useRemoveRow({
  path,
  maxCount,
  message,
}: RemoveRowOptions): (index: number) => void {
  const store = useDraftStore();
  const getRows = (): unknown[] => getIn(store.getState().answers, path) as unknown[];

  function setRows(rows: unknown[]): void {
    store.getState().actions.updateAnswers((answers) => setIn(answers, path, rows) as PlanAnswers);
  }

  function insertRow(index: number, row: unknown): void {
    const rows = getRows();
    if (rows.length < maxCount) setRows([...rows.slice(0, index), row, ...rows.slice(index)]);
    else showErrorMessage(`Couldn’t put it back. This list holds up to ${maxCount}.`);
  }

  return (index) => {
    const row = getRows()[index];
    setRows(getRows().filter((_, rowIndex) => rowIndex !== index));
    showMessage(message, { label: 'Undo', onPress: () => insertRow(index, row) });
  };
}
