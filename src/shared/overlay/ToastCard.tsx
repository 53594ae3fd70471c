import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { TextButton } from '../components/TextButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/useTheme';

const TONES = {
  success: { Icon: CircleCheck, colorName: 'primary' },
  warning: { Icon: TriangleAlert, colorName: 'warningText' },
  error: { Icon: CircleAlert, colorName: 'danger' },
} as const;

export interface ToastContent {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function ToastCard({ message, tone = 'success', action }: ToastContent): ReactElement {
  const { tw, colors } = useTheme();
  const { Icon, colorName } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={tw`w-full max-w-120 self-center px-4`}>
      <View style={tw`surface floating min-h-13 flex-row items-center gap-2.5 rounded-card px-3.5`}>
        <Icon size={20} color={colors[colorName]} />
        <Text role="status" numberOfLines={4} style={tw`type-label flex-1 py-3 font-semibold`}>
          {message}
        </Text>
        {action && <TextButton label={action.label} onPress={action.onPress} />}
      </View>
    </View>
  );
}
