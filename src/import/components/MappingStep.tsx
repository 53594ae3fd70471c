import Columns3 from 'lucide-react-native/icons/columns-3';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Section } from '../../shared/components/Section';
import { SectionHeading } from '../../shared/components/SectionHeading';
import { FieldMessage } from '../../shared/forms/FieldMessage';
import { PageBlock } from '../../shared/layout/PageBlock';
import { Screen } from '../../shared/layout/Screen';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useTheme } from '../../shared/theme/useTheme';
import { assignTarget, findMappingProblem, type Mapping } from '../mapping/mapping';
import { changeHeaderRow, changeRowType } from '../mapping/proposeMapping';
import { ColumnCard } from './ColumnCard';
import { FileCard } from './FileCard';
import { RowTypePicker } from './RowTypePicker';

interface MappingStepProps {
  fileName: string;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
  onChooseFile: () => void;
  onContinue: () => void;
}

export function MappingStep({
  fileName,
  mapping,
  onChange,
  onChooseFile,
  onContinue,
}: MappingStepProps): ReactElement {
  const { tw } = useTheme();
  const problem = findMappingProblem(mapping);

  return (
    <Screen title="Import">
      <VirtualList
        data={mapping.columns}
        keyExtractor={(column) => String(column.index)}
        ListHeaderComponent={
          <View style={tw`gap-2.5`}>
            <FileCard
              fileName={fileName}
              mapping={mapping}
              onChooseFile={onChooseFile}
              onHeaderRowChange={(headerRow) => onChange(changeHeaderRow(mapping, headerRow))}
            />
            <Section icon={Rows3} title="The rows are">
              <RowTypePicker
                value={mapping.rowType}
                onChange={(rowType) => onChange(changeRowType(mapping, rowType))}
              />
            </Section>
            <SectionHeading icon={Columns3} title="The columns become" />
          </View>
        }
        renderItem={({ item: column }) => (
          <ColumnCard
            column={column}
            rowType={mapping.rowType}
            onChange={(target) => onChange(assignTarget(mapping, column.index, target))}
          />
        )}
      />
      {problem !== null && (
        <PageBlock style={tw`pb-0 pt-2.5`}>
          <FieldMessage message={problem} isWarning />
        </PageBlock>
      )}
      <ScreenFooter>
        <Button
          label="Preview"
          variant="primary"
          isDisabled={problem !== null}
          onPress={onContinue}
        />
      </ScreenFooter>
    </Screen>
  );
}
