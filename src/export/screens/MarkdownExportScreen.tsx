import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';
import { useWorld } from '../../shared/state/useWorld';
import { MarkdownExportForm } from '../components/MarkdownExportForm';
import { NothingToExport } from '../components/NothingToExport';
import { isWorldEmpty } from '../utils/isWorldEmpty';

export function MarkdownExportScreen(): ReactElement {
  const world = useWorld();
  return (
    <Screen title="Markdown">
      {isWorldEmpty(world) ? <NothingToExport icon={FileText} /> : <MarkdownExportForm />}
    </Screen>
  );
}
