import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ENTRY_TYPES } from '../../domain/entryTypes';
import type { EntryCounts } from '../../domain/queries/entryQueries';
import { formatCount, formatNumber } from '../../domain/text';
import { useWidthClass } from '../layout/useWidthClass';
import { useTheme } from '../theme/useTheme';
import { ENTRY_ICONS } from './entryIcons';

export function EntryCountPills({ entryCounts }: { entryCounts: EntryCounts }): ReactElement {
  const { tw, accents } = useTheme();
  const isNarrow = useWidthClass() === 'narrow';
  return (
    <View style={tw.style('flex-row flex-wrap', isNarrow ? 'gap-1' : 'gap-1.5')}>
      {ENTRY_TYPES.map((type) => {
        const Icon = ENTRY_ICONS[type];
        return (
          <View
            key={type}
            role="img"
            aria-label={formatCount(entryCounts[type], type)}
            style={tw.style(
              `min-h-7.5 flex-row items-center rounded-full border border-${type}-border bg-${type}-fill`,
              isNarrow ? 'gap-1 px-1.5' : 'gap-1.5 px-2.5',
            )}
          >
            <Icon size={15} color={accents[type].text} />
            <Text style={tw.style(`type-label text-${type}-title`)}>
              {formatNumber(entryCounts[type])}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
