import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findNextOccurrence, getLocalDate } from '@/domain/reminders';
import { useDoneReminderIds, useReminders } from '@/services/content';
import { useNow } from '@/services/useNow';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { formatCalendarDate, formatCountdown } from '../format-dates';

/** Home's section for the next reminder that is not done. Renders nothing when there is none. */
export function NextReminder(): ReactElement | null {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const reminders = useReminders();
  const doneIds = useDoneReminderIds();
  const today = getLocalDate(useNow());
  const occurrence = reminders && doneIds && findNextOccurrence(reminders, doneIds, today);
  if (!occurrence) return null;

  return (
    <View>
      <SectionHeader title="Next reminder" />
      <ListRow
        leading={!isLargeText && <DateTile date={occurrence.date} />}
        title={occurrence.reminder.title}
        subtitle={formatCountdown(occurrence.date, today)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Reminders' })}
      />
    </View>
  );
}

function DateTile({ date }: { date: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().tile}>
      <AppText variant="label" color="accent">
        {formatCalendarDate(date, 'MMM')}
      </AppText>
      <AppText variant="heading" weight="bold" color="accent">
        {formatCalendarDate(date, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 48,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.accentContainer,
  },
}));
