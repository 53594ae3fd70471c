import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Theme } from '../theme/createTheme';
import type { AccentName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Lighter text after the label. It wraps as a unit and keeps its own writing direction. */
  detail?: string;
  /** Replaces the chip's text as the accessible name. */
  accessibleName?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Tints the chip, or only the icon of a chip that has `isSelected`. */
  accent?: AccentName;
  /** Marks a suggestion. */
  isDashed?: boolean;
  /** When defined, the chip is a filter and has the checkbox role. */
  isSelected?: boolean;
  /** Marks a chip with `isSelected` as one of several exclusive choices. */
  role?: 'radio';
  onPress: () => void;
}

interface ChipColors {
  classes: string;
  labelColor: string;
  detailColor: string;
}

function getChipColors(
  { colors, accents }: Theme,
  { accent, isDashed, isSelected }: ChipProps,
): ChipColors {
  if (isSelected) {
    return {
      classes: 'border-foreground bg-foreground',
      labelColor: colors.card,
      detailColor: colors.card,
    };
  }
  if (accent && isSelected === undefined) {
    const { title, text } = accents[accent];
    return {
      classes: `border-${accent}-border bg-${accent}-fill`,
      labelColor: title,
      detailColor: text,
    };
  }
  return {
    classes: isDashed ? 'border-dashed bg-transparent' : '',
    labelColor: colors.text,
    detailColor: accent ? accents[accent].text : colors.text,
  };
}

export function Chip(props: ChipProps): ReactElement {
  const {
    label,
    detail,
    accessibleName,
    icon: Icon,
    trailingIcon: TrailingIcon,
    isSelected,
    onPress,
  } = props;
  const defaultRole = isSelected === undefined ? 'button' : 'checkbox';
  const theme = useTheme();
  const { tw } = theme;
  const { classes, labelColor, detailColor } = getChipColors(theme, props);
  return (
    <Touchable
      role={props.role ?? defaultRole}
      aria-checked={isSelected}
      aria-label={accessibleName ?? (detail ? `${label} ${detail}` : undefined)}
      onPress={onPress}
      style={tw`min-w-11 max-w-full py-1`}
    >
      <View
        style={tw.style(
          `surface min-h-9 flex-row items-center justify-center gap-1.5 rounded-sheet px-3 py-1 ${classes}`,
        )}
      >
        {Icon && <Icon size={16} color={detailColor} style={tw`shrink-0`} />}
        <View style={tw`shrink flex-row flex-wrap gap-x-1.5`}>
          <Text numberOfLines={3} style={[tw`type-label max-w-full`, { color: labelColor }]}>
            {label}
          </Text>
          {Boolean(detail) && (
            <>
              <Text style={[tw`type-secondary max-w-full`, { color: detailColor }]}>{detail}</Text>
              {/* 1 dp after the gap. In Yoga, a rounding error can wrap the last child of a row. */}
              <View style={tw`-ml-1.25`} />
            </>
          )}
        </View>
        {TrailingIcon && <TrailingIcon size={16} color={detailColor} style={tw`shrink-0`} />}
      </View>
    </Touchable>
  );
}
