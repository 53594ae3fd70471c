import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { getCategoryLabel } from '../../domain/entryTypes';
import { formatEntryYears } from '../../domain/entryYears';
import { COMPACT_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import type { PinnableEntry } from '../utils/pinnedEntries';

/** For example "Event · 150 – 151 AE". */
export function PinnedEntryCaption({ entry }: { entry: PinnableEntry }): ReactElement {
  const { tw } = useTheme();
  const yearsText = formatEntryYears(entry, useWorld().yearLabel);
  return (
    <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={tw`type-caption`}>
      <Text style={tw.style(`font-bold text-${entry.type}-text`)}>{getCategoryLabel(entry)}</Text>
      {yearsText !== '' && ` · ${yearsText}`}
    </Text>
  );
}
