import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Quote from 'lucide-react-native/icons/quote';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import Type from 'lucide-react-native/icons/type';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import Waypoints from 'lucide-react-native/icons/waypoints';

import { ENTRY_TYPES } from '../../domain/entryTypes';
import type { EntryType } from '../../domain/schemas/entrySchemas';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import type { ColumnTarget, RowType } from '../mapping/columnTargets';

export const ROW_TYPE_ICONS: Record<RowType, LucideIcon> = {
  ...ENTRY_ICONS,
  relationship: Waypoints,
};

export const TARGET_ICONS: Record<ColumnTarget, LucideIcon> = {
  ...ENTRY_ICONS,
  name: Type,
  surname: Type,
  aliases: VenetianMask,
  category: Shapes,
  summary: Quote,
  notes: NotebookText,
  tags: Tag,
  startYear: Hourglass,
  endYear: Hourglass,
  month: Calendar,
  day: Calendar,
  alive: HeartPulse,
  sourceName: ENTRY_ICONS.character,
  targetName: ENTRY_ICONS.character,
  label: Waypoints,
  customField: List,
  ignored: Ban,
};

export function getRowTypeAccent(rowType: RowType): EntryType {
  return rowType === 'relationship' ? 'character' : rowType;
}

/** Returns undefined for a target that gives its column no particular meaning. */
export function getTargetAccent(rowType: RowType, target: ColumnTarget): EntryType | undefined {
  if (target === 'customField' || target === 'ignored') {
    return undefined;
  }
  return ENTRY_TYPES.find((type) => type === target) ?? getRowTypeAccent(rowType);
}
