import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { describeFinding } from '../../domain/continuity/describeFinding';
import { formatYear } from '../../domain/years';
import { Card } from '../../shared/components/Card';
import { ChipGroup } from '../../shared/components/ChipGroup';
import { IconBadge } from '../../shared/components/IconBadge';
import { EntryChip } from '../../shared/entries/EntryChip';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { FindingActions, type FindingProps } from './FindingActions';

const NO_BREAK_SPACE = '\u00A0';
const STATUS_BADGES = {
  toReview: { icon: TriangleAlert, tone: 'warning' },
  intended: { icon: BookmarkCheck, tone: 'primary' },
} as const;

export function FindingCard({ finding, status }: FindingProps): ReactElement {
  const { tw } = useTheme();
  const { yearLabel } = useWorld();
  const { title, sentence, entries } = describeFinding(finding);

  return (
    <Card>
      <View style={tw`flex-row items-center gap-2.5`}>
        <IconBadge {...STATUS_BADGES[status]} size={34} />
        <Text role="heading" style={tw`type-name flex-1`}>
          {title}
        </Text>
      </View>
      <Text selectable style={tw`type-body`}>
        {sentence.map((part, index) =>
          typeof part === 'string' ? (
            part
          ) : (
            <Text key={index} style={tw`font-bold`}>
              {formatYear(part, yearLabel).replace(' ', NO_BREAK_SPACE)}
            </Text>
          ),
        )}
      </Text>
      <View style={tw`-my-1`}>
        <ChipGroup>
          {entries.map((entry) => (
            <EntryChip key={entry.id} entry={entry} />
          ))}
        </ChipGroup>
      </View>
      <FindingActions finding={finding} status={status} />
    </Card>
  );
}
