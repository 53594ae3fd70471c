import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getCategoryLabel } from '../../domain/entryTypes';
import { formatEntryYears } from '../../domain/entryYears';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { formatCount, formatNumber, joinDetails } from '../../domain/text';
import { Card } from '../../shared/components/Card';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useTheme } from '../../shared/theme/useTheme';
import type { ImportedEntryRow } from '../planning/importPlan';
import { abbreviateText } from '../planning/rowReport';
import { Pill } from './Pill';

const VISIBLE_FIELD_COUNT = 3;
const VISIBLE_PILL_COUNT = 4;

function listFields({ aliases, notes, customFields }: Entry): { label: string; value: string }[] {
  const fields = [
    { label: 'Also called', value: aliases.join(', ') },
    { label: 'Notes', value: notes },
    ...customFields,
  ];
  return fields.filter(({ value }) => value !== '');
}

export function EntryPreviewCard({ row }: { row: ImportedEntryRow }): ReactElement {
  const { tw } = useTheme();
  const { entry, connectedEntries } = row;
  const fields = listFields(entry);
  const pills = [
    ...connectedEntries.map(({ name, type }) => ({
      label: name,
      icon: ENTRY_ICONS[type],
      accent: type,
    })),
    ...entry.tags.map((tag) => ({ label: tag, icon: Tag })),
  ];
  return (
    <Card accessible style={tw`p-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <EntryThumbnail entry={entry} />
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <Text numberOfLines={2} style={tw`type-name max-w-full`}>
              {entry.name}
            </Text>
            <Text style={tw.style(`type-caption font-bold text-${entry.type}-text`)}>
              {formatEntryYears(entry)}
            </Text>
          </View>
          <Text numberOfLines={2} style={tw`type-secondary`}>
            {joinDetails([getCategoryLabel(entry), entry.summary])}
          </Text>
        </View>
      </View>
      {fields.length > 0 && (
        <View style={tw`gap-1 border-t border-divider pt-2.5`}>
          {fields.slice(0, VISIBLE_FIELD_COUNT).map(({ label, value }, index) => (
            <View key={index} style={tw`flex-row gap-3`}>
              <Text numberOfLines={1} style={tw`type-secondary w-2/5`}>
                {label}
              </Text>
              <Text numberOfLines={1} style={tw`type-label flex-1 font-semibold`}>
                {abbreviateText(value)}
              </Text>
            </View>
          ))}
          {fields.length > VISIBLE_FIELD_COUNT && (
            <Text style={tw`type-caption font-italic`}>
              and {formatCount(fields.length - VISIBLE_FIELD_COUNT, 'more field')}
            </Text>
          )}
        </View>
      )}
      {pills.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {pills.slice(0, VISIBLE_PILL_COUNT).map((pill, index) => (
            <Pill key={index} {...pill} />
          ))}
          {pills.length > VISIBLE_PILL_COUNT && (
            <Pill icon={Plus} label={`${formatNumber(pills.length - VISIBLE_PILL_COUNT)} more`} />
          )}
        </View>
      )}
    </Card>
  );
}
