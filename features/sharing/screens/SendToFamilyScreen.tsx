import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getPlanName } from '@/domain/plan';
import { usePlan, type StoredPlan } from '@/services/plans';
import { useSession } from '@/services/session';
import { useIsOnline } from '@/services/useIsOnline';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { MissingPlanScreen } from '@/shared/components/MissingPlanScreen';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import type { RootScreenProps } from '@/shared/types/navigation';

import { EmailPreview } from '../components/EmailPreview';
import { RecipientList } from '../components/RecipientList';
import { SendNotice } from '../components/SendNotice';
import { SendResults } from '../components/SendResults';
import { useExportPdf } from '../hooks/useExportPdf';
import { useFamilySends } from '../hooks/useFamilySends';
import { useSendForm } from '../hooks/useSendForm';
import { useSendPlan } from '../hooks/useSendPlan';

export function SendToFamilyScreen({ route }: RootScreenProps<'SendToFamily'>): ReactElement {
  const storedPlan = usePlan(route.params.planId);
  if (!storedPlan) return <MissingPlanScreen />;
  return <SendToFamilyForm key={storedPlan.id} storedPlan={storedPlan} />;
}

function SendToFamilyForm({ storedPlan }: { storedPlan: StoredPlan }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const isLargeText = useIsLargeText();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { exportPdf, isExporting } = useExportPdf();
  const { data: sends = [], isLoadingError, refetch } = useFamilySends(storedPlan);
  const sender = useSendPlan(storedPlan, sends);
  const form = useSendForm(storedPlan.id, sender, () => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  });
  const canSend = isOnline && isSignedIn;

  const pdfButton = (
    <Button
      label="Share PDF"
      variant="secondary"
      isBusy={isExporting}
      onPress={() => exportPdf(storedPlan.plan)}
    />
  );
  const footer = (
    <View style={styles.footer}>
      {!isLargeText && pdfButton}
      <Button
        label={isSignedIn ? 'Send email' : 'Sign in to send'}
        icon={isSignedIn ? 'send' : undefined}
        isDisabled={!isOnline}
        isBusy={sender.pendingCommand?.type === 'send'}
        onPress={() => (isSignedIn ? void form.submitForm() : navigation.navigate('SignIn'))}
        style={styles.sendButton}
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader caption={getPlanName(storedPlan.plan)} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <AppText variant="display" headingLevel={1}>
        Send to family
      </AppText>
      <AppText color="textSecondary">They get the whole plan, and don’t need the app.</AppText>
      <SendNotice storedPlan={storedPlan} />
      {isLargeText && pdfButton}
      {isLoadingError && canSend && (
        <Banner
          tone="neutral"
          icon="mail"
          message="Couldn’t load the emails you’ve sent. Tap to try again."
          trailingIcon="rotate-cw"
          onPress={() => void refetch()}
        />
      )}
      {sends.length > 0 && <SendResults sends={sends} sender={sender} canSend={canSend} />}
      <RecipientList form={form} />
      <EmailPreview plan={storedPlan.plan} form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  sendButton: { flex: 1 },
});
