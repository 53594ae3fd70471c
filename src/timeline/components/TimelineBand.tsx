import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '../../shared/theme/useTheme';

interface TimelineBandProps {
  title: string;
  detail: string;
  isMuted?: boolean;
}

/** The full-width heading of an era, or of the undated entries. */
export function TimelineBand({ title, detail, isMuted = false }: TimelineBandProps): ReactElement {
  const { tw, colors } = useTheme();
  // The foreground of a dark theme is too bright for an area of this size.
  const fillClasses = colors.isDark ? 'bg-outline' : 'border-foreground bg-foreground';
  const textClass = colors.isDark ? 'text-foreground' : 'text-card';
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${detail}`}
      style={tw.style(
        'surface flex-row flex-wrap items-center justify-between gap-x-3 rounded-control px-3 py-1.5',
        isMuted ? 'border-dashed bg-page' : `border-solid ${fillClasses}`,
      )}
    >
      <Text style={tw.style('type-label max-w-full', !isMuted && textClass)}>{title}</Text>
      <Text style={tw.style('type-caption', !isMuted && textClass)}>{detail}</Text>
    </View>
  );
}
