import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { CardList } from '../../shared/components/CardList';
import { CheckMark } from '../../shared/components/CheckMark';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { Touchable } from '../../shared/components/Touchable';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { DEFAULT_BOOK_OPTIONS, type BookSection, type SectionId } from '../book/bookPlan';

const SECTION_ICONS: Record<SectionId, LucideIcon> = {
  ...ENTRY_ICONS,
  timeline: Hourglass,
  chart: Waypoints,
  map: MapIcon,
};

interface BookSectionListProps {
  sections: readonly BookSection[];
  selectedIds: readonly SectionId[];
  onChange: (sectionIds: readonly SectionId[]) => void;
}

export function BookSectionList({
  sections,
  selectedIds,
  onChange,
}: BookSectionListProps): ReactElement {
  const action = sections.every(({ id }) => selectedIds.includes(id))
    ? { label: 'Clear all', onPress: () => onChange([]) }
    : { label: 'Select all', onPress: () => onChange(DEFAULT_BOOK_OPTIONS.sectionIds) };
  return (
    <Section icon={List} title="Sections" action={action}>
      <CardList>
        {sections.map(({ id, title, caption }) => {
          const isChecked = selectedIds.includes(id);
          const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
          const tone = id === 'timeline' || id === 'chart' ? 'neutral' : id;
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => onChange(isChecked ? otherIds : [...otherIds, id])}
            >
              <ListRow
                leading={<IconBadge icon={SECTION_ICONS[id]} tone={tone} size={36} />}
                title={title}
                subtitle={caption}
                trailing={<CheckMark isChecked={isChecked} />}
              />
            </Touchable>
          );
        })}
      </CardList>
    </Section>
  );
}
