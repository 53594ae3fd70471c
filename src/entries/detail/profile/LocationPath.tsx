import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { listAncestorLocations } from '../../../domain/queries/locationQueries';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { useTheme } from '../../../shared/theme/useTheme';

const MAX_PATH_LENGTH = 8;

/** Links to the locations that contain `entry`, outermost first. */
export function LocationPath({ entry }: { entry: Entry }): ReactElement {
  const { tw, colors } = useTheme();
  const navigation = useAppNavigation();
  const ancestors = listAncestorLocations(useWorld(), entry);
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-1`}>
      {ancestors.length > MAX_PATH_LENGTH && <Text style={tw`type-secondary`}>…</Text>}
      {ancestors.slice(-MAX_PATH_LENGTH).map((location) => (
        <Touchable
          key={location.id}
          role="link"
          style={tw`min-h-11 min-w-11 max-w-full flex-row items-center gap-1 pb-0.5`}
          onPress={() => navigation.push('EntryDetail', { entryId: location.id })}
        >
          <Text style={tw`type-name shrink text-[15px] text-location-text`}>{location.name}</Text>
          {location.id !== entry.locationId && (
            <ChevronRight size={14} color={colors.secondaryText} style={tw`shrink-0`} />
          )}
        </Touchable>
      ))}
    </View>
  );
}
