import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces content that failed to load, and announces the failure to a screen reader. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<IconBadge icon={TriangleAlert} tone="warning" size={72} />}
      title={title}
      message={message}
    >
      <Button label="Try again" variant="primary" onPress={onRetry} />
    </EmptyState>
  );
}
