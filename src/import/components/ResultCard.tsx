import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AccentCard } from '../../shared/components/AccentCard';
import { IconBadge } from '../../shared/components/IconBadge';
import { Touchable } from '../../shared/components/Touchable';
import type { AccentName } from '../../shared/theme/palette';
import { useTheme } from '../../shared/theme/useTheme';

interface ResultCardProps {
  title: string;
  actionLabel: string;
  accent: AccentName;
  onPress: () => void;
}

export function ResultCard({ title, actionLabel, accent, onPress }: ResultCardProps): ReactElement {
  const { tw, accents } = useTheme();
  return (
    <Touchable aria-label={`${title}. ${actionLabel}`} onPress={onPress}>
      <AccentCard accent={accent}>
        <View style={tw`items-center gap-1 px-4 pb-4 pt-4.5`}>
          <IconBadge icon={CircleCheckBig} tone={accent} size={52} />
          <Text style={tw.style(`type-title pt-1.5 text-center text-${accent}-title`)}>
            {title}
          </Text>
          <View style={tw`flex-row items-center gap-0.5`}>
            <Text style={tw.style(`type-label shrink text-[15px] text-${accent}-text`)}>
              {actionLabel}
            </Text>
            <ChevronRight size={17} color={accents[accent].text} />
          </View>
        </View>
      </AccentCard>
    </Touchable>
  );
}
