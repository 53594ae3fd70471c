import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { listLiveImagePaths } from '../../domain/imagePaths';
import { listEntries } from '../../domain/queries/entryQueries';
import { formatNumber } from '../../domain/text';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { CardList } from '../../shared/components/CardList';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { StatStrip } from '../../shared/components/StatStrip';
import { ExportButtons } from '../../shared/fileExport/ExportButtons';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useWorld } from '../../shared/state/useWorld';
import { BackupStatusCard } from '../components/BackupStatusCard';
import { useBackupExport } from '../hooks/useBackupExport';

export function BackupScreen(): ReactElement {
  const world = useWorld();
  const backupExport = useBackupExport();
  return (
    <Screen title="Backup">
      <ScreenScrollView>
        <BackupStatusCard />
        <StatStrip
          stats={[
            { label: 'Entries', value: formatNumber(listEntries(world).length) },
            { label: 'Maps', value: formatNumber(world.maps.length) },
            { label: 'Images', value: formatNumber(listLiveImagePaths(world).length) },
          ]}
        />
        <ButtonRow>
          <ExportButtons shareLabel="Export backup" fileExport={backupExport} />
        </ButtonRow>
        <Section icon={Info} title="How it works">
          <CardList>
            <ListRow
              leading={<IconBadge icon={FileArchive} tone="character" />}
              title="One file holds the world"
              subtitle="Every word, connection and picture, except what is in Recently deleted."
            />
            <ListRow
              leading={<IconBadge icon={CloudUpload} tone="location" />}
              title="Keep it off this device"
              subtitle="Send it to your cloud drive or computer. Anyone with the file can read it."
            />
            <ListRow
              leading={<IconBadge icon={Smartphone} tone="map" />}
              title="Bring it back anywhere"
              subtitle="Choose Import in the list of worlds. It arrives as a new world and replaces nothing."
            />
          </CardList>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
