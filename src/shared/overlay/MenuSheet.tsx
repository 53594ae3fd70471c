import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { MenuList, type MenuItem } from '../components/MenuList';
import { Sheet } from './Sheet';
import { useCurrentOverlay } from './useOverlay';

/** A sheet of actions. It closes before it calls the `onPress` of the chosen item. */
export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: readonly MenuItem[];
}): ReactElement {
  const { close } = useCurrentOverlay();
  const closingItems = items.map((item) => ({
    ...item,
    onPress: (): void => {
      close();
      item.onPress();
    },
  }));
  return (
    <Sheet title={title} actions={<Button label="Cancel" onPress={close} />}>
      <MenuList items={closingItems} />
    </Sheet>
  );
}
