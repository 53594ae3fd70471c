import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import type { TextCount } from '../../domain/countTexts';
import { MAX_TAG_LENGTH } from '../../domain/limits';
import { tagSchema } from '../../domain/schemas/fieldSchemas';
import { removeTag, renameTag } from '../../domain/tags/tagMutations';
import { formatCount } from '../../domain/text';
import { CardList } from '../../shared/components/CardList';
import { IconBadge } from '../../shared/components/IconBadge';
import { ConfirmDialog } from '../../shared/overlay/ConfirmDialog';
import { TextInputDialog } from '../../shared/overlay/TextInputDialog';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { RemovableRow } from '../components/RemovableRow';

export function TagRow({ tag: { name, count } }: { tag: TextCount }): ReactElement {
  const showOverlay = useOverlay();
  const updateWorld = useWorldUpdate();
  const entryCountText = formatCount(count, 'entry', 'entries');

  function showRenameDialog(): void {
    showOverlay(
      <TextInputDialog
        title="Rename tag"
        message={`This changes ${entryCountText}. Use another tag’s name to merge the two.`}
        label="Tag name"
        initialText={name}
        schema={tagSchema}
        lengthLimit={MAX_TAG_LENGTH}
        submitLabel="Rename"
        onSubmit={(newName) => updateWorld((world) => renameTag(world, name, newName))}
      />,
    );
  }

  function confirmRemoval(): void {
    showOverlay(
      <ConfirmDialog
        title={`Remove “${name}”?`}
        message={`The tag comes off ${entryCountText}. No entry is deleted.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => updateWorld((world) => removeTag(world, name))}
      />,
    );
  }

  return (
    <CardList>
      <RemovableRow
        title={name}
        subtitle={entryCountText}
        accessibleName={`Rename ${name}, ${entryCountText}`}
        leading={<IconBadge icon={Tag} tone="primary" />}
        onPress={showRenameDialog}
        onRemove={confirmRemoval}
      />
    </CardList>
  );
}
