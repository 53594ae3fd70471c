import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AccentCard } from '../../shared/components/AccentCard';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import type { AccentName } from '../../shared/theme/palette';
import { useTheme } from '../../shared/theme/useTheme';
import { TopicCard, type Topic } from './TopicCard';

interface TopicPageProps {
  accent: AccentName;
  headline: string;
  introduction: string;
  topics: readonly Topic[];
}

export function TopicPage({
  accent,
  headline,
  introduction,
  topics,
}: TopicPageProps): ReactElement {
  const { tw } = useTheme();
  return (
    <ScreenScrollView>
      <AccentCard accent={accent}>
        <View style={tw`gap-1 p-4`}>
          <Text role="heading" style={tw.style(`type-title text-${accent}-title`)}>
            {headline}
          </Text>
          <Text style={tw.style(`type-body text-${accent}-text`)}>{introduction}</Text>
        </View>
      </AccentCard>
      {topics.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </ScreenScrollView>
  );
}
