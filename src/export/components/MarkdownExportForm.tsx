import Archive from 'lucide-react-native/icons/archive';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';

import { CardList } from '../../shared/components/CardList';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { ExportButtons } from '../../shared/fileExport/ExportButtons';
import { useFileExport } from '../../shared/fileExport/useFileExport';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useServices } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { exportMarkdown } from '../markdown/exportMarkdown';
import { describeExportFailure } from '../utils/describeExportFailure';
import { VaultPreviewCard } from './VaultPreviewCard';

export function MarkdownExportForm(): ReactElement {
  const world = useWorld();
  const services = useServices();
  const handleFailure = useFailureHandler(describeExportFailure);
  const [includesImages, setIncludesImages] = useState(true);
  const fileExport = useFileExport({
    progressTitle: 'Writing your files',
    createFile: (control) => exportMarkdown(services, { world, includesImages }, control),
    onFailure: handleFailure,
  });
  return (
    <>
      <ScreenScrollView>
        <VaultPreviewCard includesImages={includesImages} />
        <CardList>
          <SwitchRow label="Include pictures" value={includesImages} onChange={setIncludesImages} />
        </CardList>
        <Section icon={Info} title="Good to know">
          <CardList>
            <ListRow
              leading={<IconBadge icon={FileArchive} tone="character" />}
              title="Opening it in Obsidian"
              subtitle="Unzip the file into a folder, then choose “Open folder as vault”."
            />
            <ListRow
              leading={<IconBadge icon={Archive} tone="item" />}
              title="It isn’t a backup"
              subtitle="Realmfolio can’t read these files back in. Recently deleted is left out."
            />
          </CardList>
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <ExportButtons shareLabel="Export Markdown" fileExport={fileExport} />
      </ScreenFooter>
    </>
  );
}
