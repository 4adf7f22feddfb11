import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { showErrorMessage } from '@/shared/utils/messages';

import { hasUnsavedInput } from '../draft-store';
import { useDraft, useDraftActions, useDraftStore } from '../hooks/useDraft';
import { STEP_OUTLINE } from '../step-outline';

/** Saves before any kind of exit, and asks first when something could not be saved. */
export function ExitGuard(): ReactElement | null {
  const navigation = useNavigation();
  const store = useDraftStore();
  const { save, openStep, discardIfEmpty } = useDraftActions();
  const saveError = useDraft((state) => state.saveError);
  const overlongStep = useDraft((state) => state.overlongStep);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function exit(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  async function saveAndExit(action: NavigationAction): Promise<void> {
    await save();
    if (hasUnsavedInput(store.getState())) setBlockedAction(action);
    else exit(action);
  }

  usePreventRemove(useDraft(hasUnsavedInput), ({ data }) => void saveAndExit(data.action));

  useEffect(
    () => () => {
      discardIfEmpty().catch(() => showErrorMessage('We couldn’t remove the empty plan.'));
    },
    [discardIfEmpty],
  );

  if (blockedAction === null) return null;
  const closeSheet = (): void => setBlockedAction(null);

  if (saveError === null && overlongStep !== undefined) {
    const openOverlongStep = (): void => {
      closeSheet();
      openStep(overlongStep);
    };
    return (
      <Sheet
        isOpen
        onClose={closeSheet}
        title="Some text is too long"
        message={`An answer under “${STEP_OUTLINE[overlongStep].name}” is over its limit, so the end of it isn’t saved.`}
      >
        <Button label="Shorten it" onPress={openOverlongStep} />
        <Button label="Exit anyway" variant="danger" onPress={() => exit(blockedAction)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title="Your changes aren’t saved"
      message="If you exit now, your latest changes will be lost."
    >
      <Button label="Try saving again" onPress={() => void saveAndExit(blockedAction)} />
      <Button label="Exit without saving" variant="danger" onPress={() => exit(blockedAction)} />
    </Sheet>
  );
}
