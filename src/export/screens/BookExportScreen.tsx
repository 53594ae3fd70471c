import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';
import { useWorld } from '../../shared/state/useWorld';
import { BookExportForm } from '../components/BookExportForm';
import { NothingToExport } from '../components/NothingToExport';
import { isWorldEmpty } from '../utils/isWorldEmpty';

export function BookExportScreen(): ReactElement {
  const world = useWorld();
  return (
    <Screen title="World book">
      {isWorldEmpty(world) ? <NothingToExport icon={BookOpen} /> : <BookExportForm />}
    </Screen>
  );
}
