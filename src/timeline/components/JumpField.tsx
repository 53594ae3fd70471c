import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { requiredYearTextSchema } from '../../domain/schemas/fieldSchemas';
import type { TimelineRow } from '../../domain/timeline/timelineRows';
import { Touchable } from '../../shared/components/Touchable';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { YearInput } from '../../shared/forms/YearInput';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { BAR_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { PageBlock } from '../../shared/layout/PageBlock';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { findEraTarget, findYearTarget, type JumpTarget } from '../utils/jumpTargets';
import { EraJumpSheet } from './EraJumpSheet';

interface JumpFieldProps {
  rows: readonly TimelineRow[];
  /** The result of the last jump. */
  target: JumpTarget | null;
  onTargetChange: (target: JumpTarget | null) => void;
}

export function JumpField({ rows, target, onTargetChange }: JumpFieldProps): ReactElement {
  const { tw, colors } = useTheme();
  const { yearLabel, eras } = useWorld();
  const showOverlay = useOverlay();
  const [yearText, setYearText] = useState('');
  const [error, setError] = useState<string>();
  useAnnouncement(target?.message);

  function changeYearText(text: string): void {
    setYearText(text);
    setError(undefined);
    onTargetChange(null);
  }

  function jumpToYear(): void {
    if (yearText.trim() === '') {
      return;
    }
    const validation = requiredYearTextSchema.safeParse(yearText);
    if (!validation.success) {
      setError(validation.error.issues[0]?.message);
      return;
    }
    const yearTarget = findYearTarget(rows, validation.data, yearLabel);
    setError(yearTarget ? undefined : 'Nothing here has a year yet');
    onTargetChange(yearTarget);
  }

  function jumpToEra(eraId: string): void {
    changeYearText('');
    onTargetChange(findEraTarget(rows, eraId));
  }

  return (
    <PageBlock>
      <View style={tw`flex-row gap-2`}>
        <View style={tw`flex-1`}>
          <YearInput
            isPill
            selectTextOnFocus
            label="Jump to year"
            value={yearText}
            error={error}
            returnKeyType="go"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            leading={
              <View style={tw`pl-3.5 pr-2`}>
                <CalendarSearch size={19} color={colors.secondaryText} />
              </View>
            }
            onChangeText={changeYearText}
            onSubmitEditing={jumpToYear}
          />
        </View>
        {eras.length > 0 && rows.length > 0 && (
          <Touchable
            aria-label="Jump to an era"
            onPress={() => showOverlay(<EraJumpSheet onSelect={jumpToEra} />)}
            style={tw`surface flex-row items-center gap-1 rounded-full px-3`}
          >
            <Hourglass size={16} color={colors.text} />
            <Text maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={tw`type-label`}>
              Eras
            </Text>
          </Touchable>
        )}
      </View>
      <FieldMessage message={error} />
      {target && (
        <Text role="status" style={tw`type-caption px-1 font-semibold text-primary`}>
          {target.message}
        </Text>
      )}
    </PageBlock>
  );
}
