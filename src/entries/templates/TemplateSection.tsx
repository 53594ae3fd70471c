import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { MAX_CUSTOM_FIELD_LABEL_LENGTH } from '../../domain/limits';
import { suggestFieldLabels } from '../../domain/queries/suggestTexts';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import { customFieldLabelSchema } from '../../domain/schemas/fieldSchemas';
import { Section } from '../../shared/components/Section';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { TextInputDialog } from '../../shared/overlay/TextInputDialog';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate, type SaveResult } from '../../shared/state/useWorldUpdate';
import { useTheme } from '../../shared/theme/useTheme';
import { DragHandle } from '../components/DragHandle';
import { RemovableRow } from '../components/RemovableRow';
import { SortableCard } from '../components/SortableCard';
import { SuggestionChips } from '../components/SuggestionChips';
import { updateFieldTemplate, type TemplateChange } from './fieldTemplates';

const LABEL_INPUT_PROPS = {
  label: 'Field label',
  schema: customFieldLabelSchema,
  lengthLimit: MAX_CUSTOM_FIELD_LABEL_LENGTH,
};

/** The template of one entry type. Each change is saved at once. */
export function TemplateSection({ type }: { type: EntryType }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const updateWorld = useWorldUpdate();
  const showOverlay = useOverlay();
  const { pluralLabel } = ENTRY_TYPE_DEFINITIONS[type];
  const templateLabels = world.fieldTemplates[type];
  const addTitle = `Add field for ${pluralLabel.toLowerCase()}`;

  function saveChange(change: TemplateChange): Promise<SaveResult> {
    return updateWorld((currentWorld) => updateFieldTemplate(currentWorld, type, change));
  }

  function addLabel(newLabel: string): Promise<SaveResult> {
    return saveChange((labels) => [...labels, newLabel]);
  }

  function showAddDialog(): void {
    showOverlay(
      <TextInputDialog
        {...LABEL_INPUT_PROPS}
        title={addTitle}
        submitLabel="Add"
        onSubmit={addLabel}
      />,
    );
  }

  function showRenameDialog(oldLabel: string): void {
    showOverlay(
      <TextInputDialog
        {...LABEL_INPUT_PROPS}
        title="Rename field"
        initialText={oldLabel}
        submitLabel="Rename"
        onSubmit={(newLabel) =>
          saveChange((labels) => labels.map((label) => (label === oldLabel ? newLabel : label)))
        }
      />,
    );
  }

  return (
    <Section
      icon={ENTRY_ICONS[type]}
      title={pluralLabel}
      action={{ label: 'Add field', accessibleName: addTitle, onPress: showAddDialog }}
    >
      {templateLabels.length === 0 && (
        <View style={tw`surface rounded-card border-dashed bg-transparent p-3.5`}>
          <Text style={tw`type-secondary`}>
            New {pluralLabel.toLowerCase()} start with no fields.
          </Text>
        </View>
      )}
      <SortableCard
        rowKeys={templateLabels}
        onReorder={(reorderedLabels) => saveChange(() => reorderedLabels)}
        renderRow={(rowLabel, showMoveMenu) => (
          <View style={tw`flex-row items-center`}>
            <DragHandle rowName={rowLabel} showMoveMenu={showMoveMenu} />
            <View style={tw`flex-1`}>
              <RemovableRow
                title={rowLabel}
                accessibleName={`Rename ${rowLabel}`}
                onPress={() => showRenameDialog(rowLabel)}
                onRemove={() =>
                  saveChange((labels) => labels.filter((label) => label !== rowLabel))
                }
              />
            </View>
          </View>
        )}
      />
      <SuggestionChips
        suggestions={suggestFieldLabels(world, type, templateLabels)}
        onSelect={addLabel}
      />
    </Section>
  );
}
