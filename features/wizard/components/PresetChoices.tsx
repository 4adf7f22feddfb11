import { getIn } from 'formik';
import type { ReactElement } from 'react';

import type { TextPreset } from '@/domain/plan-presets';
import { showMessage } from '@/shared/utils/messages';

import { AnswerField } from './AnswerField';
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

/** Preset chips over the field that they fill. The section's heading is its visible label. */
export function PresetField({
  path,
  label,
  presets,
}: Omit<PresetChoicesProps, 'layout'>): ReactElement {
  return (
    <>
      <PresetChoices path={path} label="Common answers" presets={presets} />
      <AnswerField
        path={path}
        label={label}
        isLabelHidden
        placeholder="Or use your own words"
        multiline
      />
    </>
  );
}
