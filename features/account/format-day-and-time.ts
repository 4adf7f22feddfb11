import { format } from 'date-fns/format';

import { formatDay } from '@/shared/utils/dates';

/** Formats as "Sat 16 Oct, 3:05 pm". */
export function formatDayAndTime(instant: string): string {
  return `${formatDay(instant)}, ${format(instant, 'h:mm aaa')}`;
}
