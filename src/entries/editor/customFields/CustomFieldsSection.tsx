import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_CUSTOM_FIELD_COUNT } from '../../../domain/limits';
import { CUSTOM_FIELD_COUNT_MESSAGE } from '../../../domain/schemas/fieldSchemas';
import { Section } from '../../../shared/components/Section';
import { ConfirmDialog } from '../../../shared/overlay/ConfirmDialog';
import { showToast } from '../../../shared/overlay/showToast';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { SortableCard } from '../../components/SortableCard';
import { useFormScroll } from '../components/formScrollContext';
import { AS_EDIT, type SectionProps } from '../form/formSchema';
import { CustomFieldRow } from './CustomFieldRow';
import { addPresetRows, isRowEmpty, removeRow } from './fieldList';
import { LabelSuggestions } from './LabelSuggestions';

export function CustomFieldsSection({ form, subject }: SectionProps): ReactElement {
  const showOverlay = useOverlay();
  const { revealInputAfterLayout } = useFormScroll();
  const order = useWatch({ control: form.control, name: 'customFields.order' });
  const [addedRowIndex, setAddedRowIndex] = useState<number | null>(null);

  function addField(label: string): void {
    if (order.length >= MAX_CUSTOM_FIELD_COUNT) {
      showToast({ tone: 'warning', message: CUSTOM_FIELD_COUNT_MESSAGE });
      return;
    }
    const fieldList = form.getValues('customFields');
    setAddedRowIndex(fieldList.rows.length);
    form.setValue('customFields', addPresetRows(fieldList, [label]), AS_EDIT);
    // The new row takes the focus before the sortable list has positioned it.
    revealInputAfterLayout();
  }

  function removeField(rowIndex: number): void {
    form.setValue('customFields', removeRow(form.getValues('customFields'), rowIndex), AS_EDIT);
  }

  function requestRemoval(rowIndex: number): void {
    if (isRowEmpty(form.getValues(`customFields.rows.${rowIndex}`))) {
      removeField(rowIndex);
      return;
    }
    showOverlay(
      <ConfirmDialog
        title="Remove this field?"
        message="What you wrote in it goes too."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removeField(rowIndex)}
      />,
    );
  }

  return (
    <Section
      icon={List}
      title="Custom fields"
      action={{ label: 'Add field', onPress: () => addField('') }}
    >
      <SortableCard
        rowKeys={order}
        onReorder={(newOrder) => form.setValue('customFields.order', newOrder, AS_EDIT)}
        renderRow={(rowIndex, showMoveMenu) => (
          <CustomFieldRow
            form={form}
            rowIndex={rowIndex}
            autoFocus={rowIndex === addedRowIndex}
            showMoveMenu={showMoveMenu}
            onRemove={() => requestRemoval(rowIndex)}
          />
        )}
      />
      <LabelSuggestions form={form} subject={subject} order={order} onSelect={addField} />
    </Section>
  );
}
