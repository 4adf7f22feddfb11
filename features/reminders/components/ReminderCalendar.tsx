import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getMonthOfDate, shiftMonth } from '@/domain/reminders';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { SPACING } from '@/shared/constants/layout';

import { formatCalendarDate } from '../format-dates';
import { CalendarDay, CalendarStateContext, type CalendarState } from './CalendarDay';

interface ReminderCalendarProps extends CalendarState {
  month: string;
  onChangeMonth: (month: string) => void;
}

const MONDAY = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
/** The library reads its theme once, so it holds no colour that depends on the scheme. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export function ReminderCalendar({
  month,
  onChangeMonth,
  ...calendarState
}: ReminderCalendarProps): ReactElement {
  const currentMonth = getMonthOfDate(calendarState.today);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <AppText weight="semibold" headingLevel={2} style={styles.centered}>
          {formatCalendarDate(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
      </View>
      <CalendarStateContext value={calendarState}>
        <Calendar
          initialDate={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </CalendarStateContext>
      {month !== currentMonth && (
        <Button
          label="Back to this month"
          variant="text"
          size="small"
          onPress={() => onChangeMonth(currentMonth)}
        />
      )}
    </Card>
  );
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText key={index} variant="micro" color="textSecondary" style={styles.centered}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, textAlign: 'center' },
});
