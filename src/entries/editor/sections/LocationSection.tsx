import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { findEntry } from '../../../domain/queries/entryQueries';
import { CardList } from '../../../shared/components/CardList';
import { Section } from '../../../shared/components/Section';
import { EntryPickerSheet } from '../../../shared/entries/EntryPickerSheet';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { FieldMessage } from '../../../shared/forms/FieldMessage';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useWorld } from '../../../shared/state/useWorld';
import { RemovableRow } from '../../components/RemovableRow';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import { describeLocation, findLocationError } from './locationChoice';

export function LocationSection({ form, subject }: SectionProps): ReactElement {
  const world = useWorld();
  const showOverlay = useOverlay();
  const [error, setError] = useState<string | null>(null);
  const locationId = useWatch({ control: form.control, name: 'locationId' });
  const location = locationId === null ? undefined : findEntry(world, locationId);

  function showPicker(): void {
    showOverlay(
      <EntryPickerSheet
        title="Choose a location"
        types={['location']}
        excludedIds={[subject.entryId]}
        onSelect={([choice]) => {
          const choiceError = findLocationError(world, subject.entryId, choice);
          setError(choiceError);
          if (choiceError === null) {
            form.setValue('locationId', choice.id, MARK_DIRTY);
          }
        }}
      />,
    );
  }

  function removeLocation(): void {
    setError(null);
    form.setValue('locationId', null, MARK_DIRTY);
  }

  const actionLabel = location ? 'Change' : 'Choose';
  return (
    <Section
      icon={MapPin}
      title={subject.type === 'location' ? 'Inside' : 'Location'}
      action={{
        label: actionLabel,
        accessibleName: `${actionLabel} location`,
        onPress: showPicker,
      }}
    >
      {location && (
        <CardList>
          <RemovableRow
            title={location.name}
            subtitle={describeLocation(world, location)}
            leading={<EntryThumbnail entry={location} />}
            onRemove={removeLocation}
          />
        </CardList>
      )}
      <FieldMessage message={error} />
    </Section>
  );
}
