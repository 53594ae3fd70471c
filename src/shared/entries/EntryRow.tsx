import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getCategoryLabel } from '../../domain/entryTypes';
import { formatEntryYears } from '../../domain/entryYears';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { joinDetails } from '../../domain/text';
import { CheckMark } from '../components/CheckMark';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/useTheme';
import { EntryThumbnail } from './EntryThumbnail';

interface EntryRowProps {
  entry: Entry;
  /** Replaces the category, years and summary, which distinguish entries with equal names. */
  detail?: string;
  /** When defined, the row has the checkbox role. */
  isChecked?: boolean;
  onPress: () => void;
}

/** A compact row for choosing an entry. */
export function EntryRow({ entry, detail, isChecked, onPress }: EntryRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={tw.style(
        'surface flex-row items-center gap-3 rounded-card px-3 py-2',
        isChecked && 'border-primary',
      )}
    >
      <EntryThumbnail entry={entry} />
      <View style={tw`flex-1 items-start`}>
        <Text numberOfLines={2} style={tw`type-name max-w-full`}>
          {entry.name}
        </Text>
        <Text numberOfLines={1} style={tw`type-caption`}>
          {detail || joinDetails([getCategoryLabel(entry), formatEntryYears(entry), entry.summary])}
        </Text>
      </View>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
    </Touchable>
  );
}
