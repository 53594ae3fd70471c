import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { Button } from '../../shared/components/Button';
import { Chip } from '../../shared/components/Chip';
import { ChipGroup } from '../../shared/components/ChipGroup';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Screen } from '../../shared/layout/Screen';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useTheme } from '../../shared/theme/useTheme';
import type { RowMatch } from '../planning/findRowMatches';
import { MatchCard } from './MatchCard';

interface MatchesStepProps {
  matches: readonly RowMatch[];
  addedRowNumbers: ReadonlySet<number>;
  onChange: (addedRowNumbers: ReadonlySet<number>) => void;
  onContinue: () => void;
}

export function MatchesStep({
  matches,
  addedRowNumbers,
  onChange,
  onContinue,
}: MatchesStepProps): ReactElement {
  const { tw } = useTheme();
  const heading = `${formatCount(matches.length, 'name is', 'names are')} already in your world`;
  useAnnouncement(heading);

  function setRowAdded(rowNumber: number, isAdded: boolean): void {
    const rowNumbers = new Set(addedRowNumbers);
    if (isAdded) {
      rowNumbers.add(rowNumber);
    } else {
      rowNumbers.delete(rowNumber);
    }
    onChange(rowNumbers);
  }

  return (
    <Screen title="Matches">
      <VirtualList
        data={matches}
        extraData={addedRowNumbers}
        keyExtractor={({ row }) => String(row.rowNumber)}
        ListHeaderComponent={
          <View style={tw`gap-1 pb-2`}>
            <Text role="heading" style={tw`type-heading`}>
              {heading}
            </Text>
            <Text style={tw`type-secondary pb-1`}>
              Skip a row, or add it as a second entry. What you’ve already written stays as it is.
            </Text>
            <ChipGroup>
              <Chip
                label="Skip all"
                isSelected={addedRowNumbers.size === 0}
                onPress={() => onChange(new Set())}
              />
              <Chip
                label="Add all"
                isSelected={addedRowNumbers.size === matches.length}
                onPress={() => onChange(new Set(matches.map(({ row }) => row.rowNumber)))}
              />
            </ChipGroup>
          </View>
        }
        renderItem={({ item: match }) => (
          <MatchCard
            match={match}
            isAdded={addedRowNumbers.has(match.row.rowNumber)}
            onChange={(isAdded) => setRowAdded(match.row.rowNumber, isAdded)}
          />
        )}
      />
      <ScreenFooter>
        <Button label="Continue" variant="primary" onPress={onContinue} />
      </ScreenFooter>
    </Screen>
  );
}
