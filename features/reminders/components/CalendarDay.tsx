import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/shared/components/AppText';
import { PressableFade } from '@/shared/components/PressableFade';
import { MIN_TARGET_SIZE, RADII } from '@/shared/constants/layout';
import { TextScaleContext } from '@/shared/hooks/useTextStyle';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { formatCount } from '@/shared/utils/text';

import { formatCalendarDate } from '../format-dates';

export interface CalendarState {
  today: string;
  selectedDate: string | null;
  /** The due date of each reminder in the visible month. */
  dueDates: readonly string[];
  onSelectDate: (date: string | null) => void;
}

/** The calendar library renders each day itself, and passes it no props of ours. */
export const CalendarStateContext = createContext<CalendarState | null>(null);

/** The seven columns cannot grow, whether the system or `TextScaleContext` scales the text. */
const MAX_TEXT_SCALE = 1.3;

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const textScale = Math.min(use(TextScaleContext), MAX_TEXT_SCALE);
  const calendar = use(CalendarStateContext);
  if (!date || !calendar) return null;

  const { dateString } = date;
  const reminderCount = calendar.dueDates.filter((dueDate) => dueDate === dateString).length;
  const isToday = dateString === calendar.today;
  const isSelected = dateString === calendar.selectedDate;
  const hasReminders = reminderCount > 0;
  const dueColor = hasReminders ? 'accent' : 'text';

  const face = (
    <View style={[styles.face, hasReminders && styles.due, isToday && styles.today]}>
      <TextScaleContext value={textScale}>
        <AppText
          weight={hasReminders || isToday ? 'bold' : 'regular'}
          color={isToday ? 'onAccent' : dueColor}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          numberOfLines={1}
        >
          {date.day}
        </AppText>
      </TextScaleContext>
      {hasReminders && <View style={[styles.dot, isToday && styles.todayDot]} />}
      {isSelected && <View style={styles.selectionRing} />}
    </View>
  );

  // A screen reader stops only on the days that have something due.
  if (!hasReminders) {
    return (
      <View aria-hidden style={styles.cell}>
        {face}
      </View>
    );
  }
  const dayName = `${isToday ? 'Today, ' : ''}${formatCalendarDate(dateString, 'EEEE d MMMM')}`;
  return (
    <PressableFade
      aria-label={`${dayName}, ${formatCount(reminderCount, 'reminder')}`}
      aria-expanded={isSelected}
      onPress={() => calendar.onSelectDate(isSelected ? null : dateString)}
      style={styles.cell}
    >
      {face}
    </PressableFade>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: {
    width: 36,
    height: 36,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  due: { backgroundColor: colors.accentContainer },
  today: { backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  todayDot: { backgroundColor: colors.onAccent },
  selectionRing: {
    position: 'absolute',
    inset: -3,
    borderRadius: RADII.input + 3,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
