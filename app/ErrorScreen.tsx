import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { Button } from '../src/shared/components/Button';
import { IconBadge } from '../src/shared/components/IconBadge';
import { useAnnouncement } from '../src/shared/hooks/useAnnouncement';
import { EmptyPage } from '../src/shared/layout/EmptyPage';
import { Screen } from '../src/shared/layout/Screen';

const TITLE = 'Something went wrong';

export function ErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  useAnnouncement(TITLE);

  return (
    <Screen title="Realmfolio" isTitleLarge left={null}>
      <EmptyPage
        illustration={<IconBadge icon={LifeBuoy} tone="primary" size={88} />}
        title={TITLE}
        message="That screen couldn’t be shown. Everything you saved is still on this device."
      >
        <Button label="Back to your worlds" variant="primary" onPress={onReset} />
      </EmptyPage>
    </Screen>
  );
}
