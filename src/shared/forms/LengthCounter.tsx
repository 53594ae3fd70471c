import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { countCodePoints, formatNumber } from '../../domain/text';
import { useTheme } from '../theme/useTheme';

const MIN_WARNING_DISTANCE = 30;

/** Shows "length / limit" once `text` is within a tenth of `limit`, or within 30 characters. */
export function LengthCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactElement | null {
  const { tw } = useTheme();
  const length = countCodePoints(text);
  if (length === 0 || limit - length > Math.max(MIN_WARNING_DISTANCE, limit / 10)) {
    return null;
  }
  return (
    <Text style={tw.style('type-caption', length > limit && 'font-bold text-danger')}>
      {`${formatNumber(length)} / ${formatNumber(limit)}`}
    </Text>
  );
}
