import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { EntryType } from '../../domain/schemas/entrySchemas';
import { formatCount } from '../../domain/text';
import { Button } from '../../shared/components/Button';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { Screen } from '../../shared/layout/Screen';
import { useTheme } from '../../shared/theme/useTheme';
import { MAX_COLUMN_COUNT, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../utils/importLimits';
import { ExampleTable } from './ExampleTable';

const LIMITS_TEXT = `CSV or TSV, up to ${formatCount(MAX_ROW_COUNT, 'row')}, ${MAX_COLUMN_COUNT} columns and ${MAX_FILE_MEGABYTES}\u00A0MB. The file stays on this device.`;

interface FileStepProps {
  type: EntryType;
  onChooseFile: () => void;
}

export function FileStep({ type, onChooseFile }: FileStepProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Screen title="Import">
      <EmptyPage
        illustration={<ExampleTable type={type} />}
        title="Bring in a spreadsheet"
        message="Each row becomes an entry or a relationship. Save your sheet as “CSV UTF-8”, and you’ll see a preview before anything is added."
      >
        <Button
          label="Choose a file"
          icon={FileSpreadsheet}
          variant="primary"
          onPress={onChooseFile}
        />
        <Text style={tw`type-caption text-center`}>{LIMITS_TEXT}</Text>
      </EmptyPage>
    </Screen>
  );
}
