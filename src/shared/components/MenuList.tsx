import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement } from 'react';

import { CurrentOverlayContext } from '../overlay/useOverlay';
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

/** A card of actions, each with an icon. In an overlay they are commands, so they have no chevron. */
export function MenuList({ items }: { items: readonly MenuItem[] }): ReactElement {
  const isInOverlay = useContext(CurrentOverlayContext) !== null;
  return (
    <CardList>
      {items.map(({ label, description, icon, tone, onPress }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={description}
          leading={<IconBadge icon={icon} tone={tone} size={36} />}
          trailing={isInOverlay ? null : undefined}
          isDestructive={tone === 'danger'}
          onPress={onPress}
        />
      ))}
    </CardList>
  );
}
