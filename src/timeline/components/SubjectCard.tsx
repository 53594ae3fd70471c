import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getCategoryLabel } from '../../domain/entryTypes';
import { formatEntryYears } from '../../domain/entryYears';
import { joinDetails } from '../../domain/text';
import type { TimelineSubject } from '../../domain/timeline/entryTimeline';
import { AccentCard } from '../../shared/components/AccentCard';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';

/** Names the entry whose timeline follows. */
export function SubjectCard({ subject }: { subject: TimelineSubject }): ReactElement {
  const { tw } = useTheme();
  const { yearLabel } = useWorld();
  return (
    <AccentCard accent={subject.type} style={tw`mb-2.5`}>
      <View style={tw`flex-row items-center gap-3.5 p-3.5`}>
        <EntryThumbnail entry={subject} size={60} />
        <View style={tw`flex-1 items-start gap-0.5`}>
          <Text role="heading" style={tw.style(`type-title max-w-full text-${subject.type}-title`)}>
            {subject.name}
          </Text>
          <Text style={tw.style(`type-secondary text-${subject.type}-text`)}>
            {joinDetails([getCategoryLabel(subject), formatEntryYears(subject, yearLabel)])}
          </Text>
        </View>
      </View>
    </AccentCard>
  );
}
