import { getIn } from 'formik';
import type { ReactElement } from 'react';

import type { TextPreset } from '@/domain/plan-presets';
import { showMessage } from '@/shared/utils/messages';

import { ChoiceChips, ChoiceRows } from './Choices';
import { useAnswer, useDraftStore, useSetAnswer } from '../hooks/useDraft';

interface PresetChoicesProps {
  /** The Formik path of the text that a preset fills. */
  path: string;
  label: string;
  presets: TextPreset[];
  layout?: 'chips' | 'rows';
}

/** One-tap answers for a text field. Replacing the user's own words offers Undo. */
export function PresetChoices({
  path,
  label,
  presets,
  layout = 'chips',
}: PresetChoicesProps): ReactElement {
  const store = useDraftStore();
  const setAnswer = useSetAnswer();
  const selectedText = useAnswer(
    (answers) => presets.find(({ text }) => text === getIn(answers, path))?.text ?? null,
  );
  const choices = presets.map(({ text, ...choice }) => ({ ...choice, value: text }));

  function selectPreset(text: string): void {
    const previousText = getIn(store.getState().answers, path) as string | null;
    setAnswer(path, text);
    if (selectedText === null && previousText?.trim()) {
      showMessage('Your words were replaced', {
        label: 'Undo',
        onPress: () => setAnswer(path, previousText),
      });
    }
  }

  const Choices = layout === 'rows' ? ChoiceRows : ChoiceChips;
  return <Choices label={label} choices={choices} value={selectedText} onChange={selectPreset} />;
}
