import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/useTheme';

interface FieldMessageProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  /** A warning does not block the save. */
  isWarning?: boolean;
}

export function FieldMessage({
  message,
  isWarning = false,
}: FieldMessageProps): ReactElement | null {
  const { tw, colors } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  const Icon = isWarning ? TriangleAlert : CircleAlert;
  const color = isWarning ? colors.warningText : colors.danger;
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Icon size={17} color={color} />
      <Text role="alert" style={[tw`type-label flex-1`, { color }]}>
        {message}
      </Text>
    </View>
  );
}
