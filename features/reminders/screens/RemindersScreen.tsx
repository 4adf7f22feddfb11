import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { getLocalDate, getMonthOfDate, groupRemindersByMonth } from '@/domain/reminders';
import { useDoneReminderIds, useRefreshContentOnFocus, useReminders } from '@/services/content';
import { useSettings } from '@/services/settings';
import { useNow } from '@/services/useNow';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { GroupedList } from '@/shared/components/GroupedList';
import { Screen } from '@/shared/components/Screen';
import { ScreenTitle } from '@/shared/components/ScreenTitle';
import { REGIONS } from '@/shared/generated/reference';

import { NotificationSetting } from '../components/NotificationSetting';
import { ReminderCalendar } from '../components/ReminderCalendar';
import { ReminderRow } from '../components/ReminderRow';
import { getDayGroup, getMonthGroups } from '../list-groups';

interface CalendarSelection {
  month: string;
  date: string | null;
}

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const { region } = useSettings();
  const reminders = useReminders();
  const doneIds = useDoneReminderIds();
  const today = getLocalDate(useNow());
  const [selection, setSelection] = useState<CalendarSelection | null>(null);
  useRefreshContentOnFocus();
  // Home and notifications both link here for what is due now.
  useEffect(() => navigation.addListener('blur', () => setSelection(null)), [navigation]);

  const month = selection?.month ?? getMonthOfDate(today);
  const months = reminders && doneIds && groupRemindersByMonth(reminders, doneIds, month);
  const monthOccurrences = months?.find((group) => group.month === month)?.occurrences ?? [];
  const dueDates = monthOccurrences.map(({ date }) => date);
  // The selected day's reminders may since have been unpublished.
  const selectedDate = dueDates.find((date) => date === selection?.date) ?? null;
  const groups = selectedDate
    ? [getDayGroup(monthOccurrences, selectedDate)]
    : getMonthGroups(months ?? [], today);
  const isEmpty = months?.length === 0;

  const header = (
    <>
      <ScreenTitle label={region ? REGIONS[region].name : undefined} title="Reminders" />
      <NotificationSetting />
      {(!isEmpty || selection) && (
        <ReminderCalendar
          month={month}
          today={today}
          dueDates={dueDates}
          selectedDate={selectedDate}
          onChangeMonth={(nextMonth) => setSelection({ month: nextMonth, date: null })}
          onSelectDate={(date) => setSelection({ month, date })}
        />
      )}
    </>
  );
  const showAllButton = (
    <Button
      label="Show all reminders"
      variant="secondary"
      onPress={() => setSelection({ month, date: null })}
    />
  );

  return (
    <Screen isScrollable={false}>
      <GroupedList
        groups={groups}
        renderRow={(occurrence) => <ReminderRow {...occurrence} />}
        header={header}
        footer={selectedDate ? showAllButton : null}
        emptyState={isEmpty ? <NoReminders /> : null}
      />
    </Screen>
  );
}

function NoReminders(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar"
      title="No reminders this season."
      message="New ones for your region will appear here."
    >
      <Button
        label="Read how to prepare"
        variant="tonal"
        onPress={() => navigation.navigate('Tabs', { screen: 'Learn' })}
      />
    </EmptyState>
  );
}
