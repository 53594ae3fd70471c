import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Returns for example "just now" or "5 minutes ago". */
export function formatRelativeTime(time: number, now: number): string {
  if (now - time < millisecondsInMinute) {
    return 'just now';
  }
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}
