import { useFormikContext } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanLimitError } from '@/services/plans';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

import { useDraft, useDraftActions } from '../hooks/useDraft';
import { parseStep } from '../step-outline';

export type PrimaryAction = Pick<
  ComponentProps<typeof Button>,
  'label' | 'onPress' | 'icon' | 'isBusy'
>;

const SAVE_ERROR_MESSAGES = {
  failed: 'Storage may be full. Tap to try again.',
  planLimit: new PlanLimitError().message,
};

export function WizardFooter({ primaryAction }: { primaryAction?: PrimaryAction }): ReactElement {
  return (
    <>
      <SaveErrorBanner />
      <View style={styles.buttons}>
        <BackButton />
        {primaryAction ? <Button {...primaryAction} style={styles.primary} /> : <NextButton />}
      </View>
    </>
  );
}

function SaveErrorBanner(): ReactElement | null {
  const isLargeText = useIsLargeText();
  const { save } = useDraftActions();
  const saveError = useDraft((state) => state.saveError);
  if (saveError === null) return null;

  // In large text the full banner would leave no room for the step.
  const isCompact = isLargeText && saveError === 'failed';
  const text = isCompact
    ? { message: 'Not saved. Tap to try again.' }
    : { title: 'We couldn’t save', message: SAVE_ERROR_MESSAGES[saveError] };
  return (
    <View role="alert">
      <Banner
        {...text}
        tone="danger"
        icon="alert-circle"
        trailingIcon="refresh-cw"
        onPress={() => void save()}
      />
    </View>
  );
}

function BackButton(): ReactElement | null {
  const isLargeText = useIsLargeText();
  const { openStep } = useDraftActions();
  const previousStep = useDraft((state) => parseStep(state.step - 1));
  if (previousStep === undefined) return null;

  const props = { label: 'Back', onPress: () => openStep(previousStep) };
  return isLargeText ? (
    <IconButton {...props} icon="arrow-left" />
  ) : (
    <Button {...props} variant="secondary" />
  );
}

function NextButton(): ReactElement {
  const { submitForm } = useFormikContext();
  const returnsToReview = useDraft((state) => state.returnsToReview);
  return (
    <Button
      label={returnsToReview ? 'Go to review' : 'Next'}
      trailingIcon="arrow-right"
      onPress={() => void submitForm()}
      style={styles.primary}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  primary: { flex: 1 },
});
