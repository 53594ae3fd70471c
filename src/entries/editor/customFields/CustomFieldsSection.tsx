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
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import { CustomFieldRow } from './CustomFieldRow';
import { addPresetRows, isRowEmpty, removeRow } from './fieldList';
import { FieldSuggestions } from './FieldSuggestions';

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
    form.setValue('customFields', addPresetRows(fieldList, [label]), MARK_DIRTY);
    // The new row takes the focus before the sortable list has positioned it.
    revealInputAfterLayout();
  }

  function removeField(rowIndex: number): void {
    form.setValue('customFields', removeRow(form.getValues('customFields'), rowIndex), MARK_DIRTY);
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
        onReorder={(newOrder) => form.setValue('customFields.order', newOrder, MARK_DIRTY)}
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
      <FieldSuggestions form={form} subject={subject} order={order} onSelect={addField} />
    </Section>
  );
}
