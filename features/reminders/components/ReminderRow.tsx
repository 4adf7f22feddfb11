import type { ReactElement } from 'react';

import type { ReminderOccurrence } from '@/domain/reminders';
import { useSetReminderDone } from '@/services/content';
import { CheckboxRow } from '@/shared/components/SelectionRows';

import { formatDueDate } from '../format-dates';

export function ReminderRow({ id, date, isDone, reminder }: ReminderOccurrence): ReactElement {
  const setReminderDone = useSetReminderDone();
  return (
    <CheckboxRow
      title={reminder.title}
      subtitle={`${formatDueDate(date)} · ${reminder.body}`}
      isChecked={isDone}
      onPress={() => setReminderDone(id, !isDone)}
    />
  );
}
