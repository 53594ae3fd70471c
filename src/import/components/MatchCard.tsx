import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatEntryYears } from '../../domain/entryYears';
import { joinDetails } from '../../domain/text';
import { Card } from '../../shared/components/Card';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useTheme } from '../../shared/theme/useTheme';
import type { RowMatch } from '../planning/findRowMatches';
import { summarizeCells } from '../planning/rowReport';

const MATCH_OPTIONS = [
  { value: 'skip', label: 'Skip' },
  { value: 'add', label: 'Add anyway' },
] as const;

interface MatchCardProps {
  match: RowMatch;
  isAdded: boolean;
  onChange: (isAdded: boolean) => void;
}

export function MatchCard({
  match: { row, entry },
  isAdded,
  onChange,
}: MatchCardProps): ReactElement {
  const { tw } = useTheme();
  const entryDetails = joinDetails([formatEntryYears(entry), entry.summary]);
  return (
    <Card style={tw`p-3`}>
      <View accessible style={tw`flex-row items-center gap-3`}>
        <EntryThumbnail entry={entry} size={48} />
        <View style={tw`flex-1`}>
          <Text numberOfLines={2} style={tw`type-name`}>
            {entry.name}
          </Text>
          {entryDetails !== '' && (
            <Text numberOfLines={2} style={tw`type-caption`}>
              <Text style={tw`font-bold`}>In your world:</Text> {entryDetails}
            </Text>
          )}
          <Text numberOfLines={2} style={tw`type-caption`}>
            <Text style={tw`font-bold`}>Row {row.rowNumber}:</Text>{' '}
            {summarizeCells(row.cells.filter((text) => text !== entry.name)) || 'only the name'}
          </Text>
        </View>
      </View>
      <View style={tw`rounded-full border border-divider`}>
        <SegmentedControl
          label={`Row ${row.rowNumber}, ${entry.name}`}
          options={MATCH_OPTIONS}
          value={isAdded ? 'add' : 'skip'}
          onChange={(value) => onChange(value === 'add')}
        />
      </View>
    </Card>
  );
}
