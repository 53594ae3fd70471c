import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '../components/EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

/** An `EmptyState` as the whole body of a screen. */
export function EmptyPage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}
