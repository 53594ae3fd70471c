import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../../shared/components/Banner';
import type { EditorSession } from '../form/useEditorSession';

interface DraftNoticesProps {
  session: EditorSession;
  hasWriteFailed: boolean;
}

export function DraftNotices({ session, hasWriteFailed }: DraftNoticesProps): ReactElement {
  return (
    <>
      {session.draftValues && (
        <Banner icon={RotateCcw} message="Your draft is back. Save to keep it." />
      )}
      {session.entryStatus === 'trashed' && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="This entry is in Recently deleted. Saving restores it."
        />
      )}
      {hasWriteFailed && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="A draft couldn’t be kept. Free up some storage, then save."
        />
      )}
    </>
  );
}
