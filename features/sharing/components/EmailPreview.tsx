import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlanName, type Plan } from '@/domain/plan';
import { useSession } from '@/services/session';
import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Sheet } from '@/shared/components/Sheet';
import { SPACING } from '@/shared/constants/layout';

import { PlanDocumentPreview } from './PlanDocumentPreview';
import { SendFormField } from './SendFormField';
import type { SendForm } from '../hooks/useSendForm';

/** Shows the sender and the opening of the email, in the words of the server's template. */
export function EmailPreview({ plan, form }: { plan: Plan; form: SendForm }): ReactElement {
  const { user } = useSession();
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const senderName = user?.displayName ?? (form.values.senderName.trim() || user?.email);
  const sender = senderName ?? '(Your name)';

  return (
    <>
      <SectionHeader title="What they’ll get" />
      {user && !user.displayName && (
        <SendFormField
          form={form}
          path="senderName"
          label="Your name (optional)"
          hint="So they know who it’s from."
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
      <RowGroup>
        <View style={styles.message}>
          <AppText variant="caption" color="textSecondary">
            From Saltbush · Replies go to {user?.email ?? 'you'}
          </AppText>
          <AppText weight="semibold">
            {sender} shared a bushfire plan: {getPlanName(plan)}
          </AppText>
          <AppText color="textSecondary">
            {sender} wants you to have this bushfire plan. Please read it and keep it handy.
          </AppText>
        </View>
        <ListRow
          icon="file-text"
          title="Preview the plan"
          subtitle="They get all of it, including your address and notes."
          onPress={() => setIsPlanOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isPlanOpen} onClose={() => setIsPlanOpen(false)} title="What they’ll read">
        <PlanDocumentPreview plan={plan} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
