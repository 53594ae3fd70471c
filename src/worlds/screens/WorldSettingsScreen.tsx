import Archive from 'lucide-react-native/icons/archive';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Library from 'lucide-react-native/icons/library';
import List from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { TRASH_RETENTION_DAYS } from '../../domain/limits';
import { Button } from '../../shared/components/Button';
import { MenuList } from '../../shared/components/MenuList';
import { Section } from '../../shared/components/Section';
import { BackButton } from '../../shared/layout/BackButton';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { CoverEditor } from '../components/CoverEditor';
import { DeleteWorldDialog } from '../components/DeleteWorldDialog';
import { WorldDetailsCard } from '../components/WorldDetailsCard';

export function WorldSettingsScreen(): ReactElement {
  const world = useWorld();
  const { push } = useAppNavigation();
  const showOverlay = useOverlay();
  return (
    <Screen title="World settings" left={<BackButton label="World" />}>
      <ScreenScrollView>
        <CoverEditor />
        <WorldDetailsCard />
        <Section icon={ShieldCheck} title="Keep it safe">
          <MenuList
            items={[
              {
                label: 'Export a backup',
                description: 'One file with every entry and image',
                icon: Archive,
                tone: 'primary',
                onPress: () => push('Backup'),
              },
              {
                label: 'Restore points',
                description: 'Copies made for you as you write',
                icon: RotateCcw,
                tone: 'primary',
                onPress: () => push('RestorePoints'),
              },
              {
                label: 'Recently deleted',
                description: `Kept for ${TRASH_RETENTION_DAYS} days`,
                icon: Trash,
                tone: 'primary',
                onPress: () => push('Trash'),
              },
            ]}
          />
        </Section>
        <Section icon={Library} title="Organise">
          <MenuList
            items={[
              {
                label: 'Eras',
                description: 'Name the ages of your history',
                icon: Hourglass,
                onPress: () => push('Eras'),
              },
              {
                label: 'Tags',
                description: 'Rename or remove a tag everywhere',
                icon: Tag,
                onPress: () => push('Tags'),
              },
              {
                label: 'Field templates',
                description: 'Fields that each new entry starts with',
                icon: List,
                onPress: () => push('FieldTemplates'),
              },
            ]}
          />
        </Section>
        <Section icon={ArrowDownUp} title="Bring in, take out">
          <MenuList
            items={[
              {
                label: 'Import a spreadsheet',
                description: 'Entries or relationships from a CSV file',
                icon: Table,
                onPress: () => push('SpreadsheetImport', {}),
              },
              {
                label: 'World book',
                description: 'A PDF for your players or your editor',
                icon: BookOpen,
                onPress: () => push('BookExport'),
              },
              {
                label: 'Markdown',
                description: 'Linked notes that open in Obsidian',
                icon: FileText,
                onPress: () => push('MarkdownExport'),
              },
            ]}
          />
        </Section>
        <Button
          label="Delete world"
          icon={Trash}
          variant="danger"
          onPress={() => showOverlay(<DeleteWorldDialog world={world} />)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
