import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Touchable } from '../components/Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useTheme } from '../theme/useTheme';

const TONES = {
  success: { Icon: CircleCheck, fillClass: 'bg-foreground' },
  warning: { Icon: TriangleAlert, fillClass: 'bg-warning' },
  error: { Icon: CircleAlert, fillClass: 'bg-danger' },
} as const;

export interface ToastContent {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** Its colours are inverted, so that it stands out from the cards that it covers. */
export function ToastCard({ message, tone = 'success', action }: ToastContent): ReactElement {
  const { tw, colors } = useTheme();
  const { Icon, fillClass } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={tw`w-full max-w-120 self-center px-4`}>
      <View
        style={tw.style(
          'floating min-h-13 flex-row items-center gap-2.5 rounded-card pl-3.5 pr-2.5',
          fillClass,
        )}
      >
        <Icon size={20} color={colors.card} />
        <Text
          role="status"
          numberOfLines={4}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={tw`type-label flex-1 py-3 font-semibold text-card`}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={tw`min-h-11 justify-center`}>
            <View style={tw`rounded-full bg-card px-3.5 py-1.75`}>
              <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={tw`type-label`}>
                {action.label}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
    </View>
  );
}
