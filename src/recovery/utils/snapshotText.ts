import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MAX_NAME_LENGTH } from '../../domain/limits';

const RECENT_DAY_LABELS = ['Today', 'Yesterday'];
const RESTORED_SUFFIX = ' (restored)';

/** Returns for example "Today, 14:05" or "12 Jan 2027, 09:30", in local time. */
export function formatSnapshotTime(time: number, now: number): string {
  const date = new Date(time);
  const dayText =
    RECENT_DAY_LABELS[differenceInCalendarDays(now, time)] ??
    date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
  return `${dayText}, ${date.toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit' })}`;
}

/** Appends a suffix to `worldName`, which is shortened if the result would be too long. */
export function createRestoredName(worldName: string): string {
  const codePoints = [...worldName].slice(0, MAX_NAME_LENGTH - RESTORED_SUFFIX.length);
  return codePoints.join('') + RESTORED_SUFFIX;
}
