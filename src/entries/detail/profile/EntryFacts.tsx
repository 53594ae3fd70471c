import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { LOCATION_LABELS } from '../../../domain/entryTypes';
import { listCustomFields } from '../../../domain/queries/entryQueries';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { CardList } from '../../../shared/components/CardList';
import { useTheme } from '../../../shared/theme/useTheme';
import { FactRow } from './FactRow';
import { LocationPath } from './LocationPath';

/** A longer value reads as a paragraph below its label. */
const MAX_INLINE_VALUE_LENGTH = 80;

function TextFact({ label, value }: { label: string; value: string }): ReactElement {
  const { tw } = useTheme();
  const isLong = value.length > MAX_INLINE_VALUE_LENGTH;
  return (
    <FactRow label={label} isStacked={isLong}>
      <Text
        selectable
        style={tw.style(
          'type-body py-2.5 text-left text-[15px] leading-[22px]',
          !isLong && 'font-semibold',
        )}
      >
        {value.trim() || '–'}
      </Text>
    </FactRow>
  );
}

/** The aliases, custom fields, location and tags of `entry`. */
export function EntryFacts({ entry }: { entry: Entry }): ReactElement | null {
  const { tw } = useTheme();
  const { aliases, customFields, locationId, tags } = entry;
  if (aliases.length + customFields.length + tags.length === 0 && locationId === null) {
    return null;
  }
  return (
    <CardList>
      {aliases.length > 0 && <TextFact label="Also called" value={aliases.join(', ')} />}
      {listCustomFields(entry).map(({ id, label, value }) => (
        <TextFact key={id} label={label} value={value} />
      ))}
      {locationId !== null && (
        <FactRow label={LOCATION_LABELS[entry.type]}>
          <LocationPath entry={entry} />
        </FactRow>
      )}
      {tags.length > 0 && (
        <FactRow label="Tags">
          <View style={tw`flex-row flex-wrap gap-1.5 py-2.25`}>
            {tags.map((tag, index) => (
              <View key={index} style={tw`max-w-full rounded-control bg-page px-2.5 py-1`}>
                <Text style={tw`type-caption font-semibold text-foreground`}>{tag}</Text>
              </View>
            ))}
          </View>
        </FactRow>
      )}
    </CardList>
  );
}
