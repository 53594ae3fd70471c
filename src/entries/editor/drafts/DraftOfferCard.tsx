import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS } from '../../../domain/entryTypes';
import { formatRelativeTime } from '../../../domain/relativeTime';
import { joinDetails } from '../../../domain/text';
import { AccentCard } from '../../../shared/components/AccentCard';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { ConfirmDialog } from '../../../shared/overlay/ConfirmDialog';
import { ErrorDialog } from '../../../shared/overlay/ErrorDialog';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useAppNavigation, useRepository, useServices } from '../../../shared/state/appContext';
import { reportSaveError } from '../../../shared/state/reportSaveError';
import { useWorldOpener } from '../../../shared/state/useWorldOpener';
import { useTheme } from '../../../shared/theme/useTheme';
import type { DraftOffer } from './listDraftOffers';

export function DraftOfferCard({ offer }: { offer: DraftOffer }): ReactElement {
  const { tw } = useTheme();
  const services = useServices();
  const { drafts } = useRepository();
  const navigation = useAppNavigation();
  const openWorld = useWorldOpener();
  const showOverlay = useOverlay();
  const now = useCurrentTime();
  const { type, worldId, worldName, entryId, savedAt, formValues } = offer;
  const name =
    formValues.name.trim() || `Unnamed ${ENTRY_TYPE_DEFINITIONS[type].label.toLowerCase()}`;

  const opening = useAsyncAction(async () => {
    const result = await openWorld(worldId);
    if (result.status === 'loaded') {
      navigation.push('EntryEditor', { type, entryId });
    } else {
      showOverlay(
        <ErrorDialog
          title={`${worldName} couldn’t be opened`}
          message="Your draft is safe. Tap the world in the list to recover it first."
        />,
      );
    }
  });

  function confirmDiscard(): void {
    showOverlay(
      <ConfirmDialog
        title="Discard this draft?"
        message={`Your unsaved changes to ${name} will be lost.`}
        cancelLabel="Keep it"
        confirmLabel="Discard"
        isDestructive
        onConfirm={() =>
          drafts.removeDraft(worldId, entryId).catch((error) => reportSaveError(services, error))
        }
      />,
    );
  }

  return (
    <AccentCard accent={type} style={tw`rounded-card`}>
      <View style={tw`gap-3 p-3.5`}>
        <View accessible style={tw`flex-row items-center gap-3`}>
          <EntryThumbnail entry={{ ...formValues, type }} size={54} />
          <View style={tw`flex-1`}>
            <Text style={tw.style(`type-caption font-extrabold uppercase text-${type}-text`)}>
              Unsaved draft
            </Text>
            <Text numberOfLines={2} style={tw.style(`type-heading text-${type}-title`)}>
              {name}
            </Text>
            <Text numberOfLines={2} style={tw.style(`type-caption text-${type}-text`)}>
              {joinDetails([worldName, formatRelativeTime(savedAt, now)])}
            </Text>
          </View>
        </View>
        <ButtonRow>
          <Button
            label="Discard"
            accessibleName={`Discard draft of ${name}`}
            isDisabled={opening.isPending}
            onPress={confirmDiscard}
          />
          <Button
            label="Continue editing"
            accessibleName={`Continue editing ${name}`}
            isBusy={opening.isPending}
            onPress={opening.run}
          />
        </ButtonRow>
      </View>
    </AccentCard>
  );
}
