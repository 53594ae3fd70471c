import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { IconBadge, type BadgeTone } from '../../shared/components/IconBadge';
import { useTheme } from '../../shared/theme/useTheme';

export interface Topic {
  icon: LucideIcon;
  tone: BadgeTone;
  title: string;
  text: string;
}

export function TopicCard({ icon, tone, title, text }: Topic): ReactElement {
  const { tw } = useTheme();
  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <IconBadge icon={icon} tone={tone} size={36} />
        <Text role="heading" style={tw`type-name flex-1`}>
          {title}
        </Text>
      </View>
      <Text selectable style={tw`type-body`}>
        {text}
      </Text>
    </Card>
  );
}
