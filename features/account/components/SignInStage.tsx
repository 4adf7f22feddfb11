import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Mark } from '@/shared/components/artwork/Mark';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { TextField, type TextFieldProps } from '@/shared/components/TextField';

import { OfflineBanner } from './OfflineBanner';

interface SignInStageProps {
  title: string;
  description: string;
  field: TextFieldProps;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: () => void;
  onBack?: () => void;
  /** The stage's secondary actions, under the field. */
  children: ReactNode;
}

/** The frame of both sign-in stages: one field and one primary action. */
export function SignInStage({
  title,
  description,
  field,
  submitLabel,
  isBusy,
  onSubmit,
  onBack,
  children,
}: SignInStageProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // On a small screen, the keyboard or the footer would cover an error under the field.
  function revealError({ nativeEvent }: LayoutChangeEvent): void {
    if (field.error) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader onBack={onBack} trailing={<Mark />} />}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />}
    >
      <ScreenTitle title={title} description={description} />
      <OfflineBanner message="Connect to sign in. Your plans still work offline." />
      <View onLayout={revealError}>
        <TextField autoFocus onSubmitEditing={onSubmit} {...field} />
      </View>
      {children}
    </Screen>
  );
}
