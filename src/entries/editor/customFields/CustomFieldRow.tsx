import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_CUSTOM_FIELD_VALUE_LENGTH } from '../../../domain/limits';
import { IconButton } from '../../../shared/components/IconButton';
import { BareInput } from '../../../shared/forms/BareInput';
import { FieldMessage } from '../../../shared/forms/FieldMessage';
import { LengthCounter } from '../../../shared/forms/LengthCounter';
import { useTextController } from '../../../shared/forms/useTextController';
import { useTheme } from '../../../shared/theme/useTheme';
import { DragHandle } from '../../components/DragHandle';
import { ErrorAnchor } from '../components/ErrorAnchor';
import type { EntryForm } from '../form/formSchema';

/** Beyond any of these, the value is placed under the label. */
const SIDE_BY_SIDE_LIMITS = { minScreenWidth: 350, maxLabelLength: 13, maxValueLength: 45 };

interface CustomFieldRowProps {
  form: EntryForm;
  rowIndex: number;
  /** Focuses the label, or the value if the label is preset. */
  autoFocus: boolean;
  showMoveMenu: (title: string) => void;
  onRemove: () => void;
}

export function CustomFieldRow({
  form,
  rowIndex,
  autoFocus,
  showMoveMenu,
  onRemove,
}: CustomFieldRowProps): ReactElement {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { control } = form;
  const rowPath = `customFields.rows.${rowIndex}` as const;
  const {
    error: labelError,
    value: label,
    ...labelProps
  } = useTextController({
    control,
    name: `${rowPath}.label`,
  });
  const {
    error: valueError,
    value,
    ...valueProps
  } = useTextController({
    control,
    name: `${rowPath}.value`,
  });
  const hasPresetLabel = form.getValues(`${rowPath}.presetLabel`) !== '';
  const rowName = label.trim() || 'new field';
  const isStacked =
    width / fontScale < SIDE_BY_SIDE_LIMITS.minScreenWidth ||
    label.length > SIDE_BY_SIDE_LIMITS.maxLabelLength ||
    value.length > SIDE_BY_SIDE_LIMITS.maxValueLength;

  return (
    <ErrorAnchor names={[rowPath]} style={tw`flex-row items-start py-0.75`}>
      <DragHandle rowName={rowName} showMoveMenu={showMoveMenu} />
      <View style={tw`flex-1`}>
        <View collapsable={false} style={!isStacked && tw`flex-row items-start gap-2`}>
          <BareInput
            {...labelProps}
            value={label}
            aria-label="Field label"
            placeholder="Label"
            autoFocus={autoFocus && !hasPresetLabel}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(`${rowPath}.value`)}
            style={tw.style('font-bold text-[15px]', isStacked ? '-mb-2' : 'w-[42%] max-w-50')}
          />
          <BareInput
            {...valueProps}
            value={value}
            aria-label={`Value of ${rowName}`}
            placeholder="Value"
            autoFocus={autoFocus && hasPresetLabel}
            multiline
            scrollEnabled={false}
            textAlignVertical="top"
            style={tw.style('py-2.75 leading-[22px]', !isStacked && 'flex-1')}
          />
        </View>
        <LengthCounter text={value} limit={MAX_CUSTOM_FIELD_VALUE_LENGTH} />
        {(labelError ?? valueError) !== undefined && (
          <View style={tw`pb-2`}>
            <FieldMessage message={labelError ?? valueError} />
          </View>
        )}
      </View>
      <IconButton icon={X} label={`Remove ${rowName}`} variant="subtle" onPress={onRemove} />
    </ErrorAnchor>
  );
}
