import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { CardList } from './CardList';
import { IconBadge, type BadgeTone } from './IconBadge';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: BadgeTone;
  onPress: () => void;
}

/** A card of actions, each with an icon. */
export function MenuList({ items }: { items: readonly MenuItem[] }): ReactElement {
  return (
    <CardList>
      {items.map(({ label, description, icon, tone, onPress }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={description}
          leading={<IconBadge icon={icon} tone={tone} size={36} />}
          isDestructive={tone === 'danger'}
          onPress={onPress}
        />
      ))}
    </CardList>
  );
}
