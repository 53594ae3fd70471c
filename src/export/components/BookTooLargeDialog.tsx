import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../shared/overlay/ConfirmDialog';
import { ErrorDialog } from '../../shared/overlay/ErrorDialog';
import type { BookLimitName } from '../book/bookLimits';
import type { BookOptions } from '../book/bookPlan';
import { describeBookLimit } from '../book/describeBookLimit';
import type { BookSuggestion } from '../book/suggestSmallerBook';

const TITLE = 'Too much for one book';

interface BookTooLargeDialogProps {
  limitName: BookLimitName;
  suggestion: BookSuggestion | null;
  onAccept: (options: BookOptions) => void;
}

export function BookTooLargeDialog({
  limitName,
  suggestion,
  onAccept,
}: BookTooLargeDialogProps): ReactElement {
  const limitText = `A book holds up to ${describeBookLimit(limitName)}.`;
  if (suggestion === null) {
    return (
      <ErrorDialog
        title={TITLE}
        message={`${limitText} Tag the entries you need and choose that tag here, or export everything as Markdown.`}
      />
    );
  }
  return (
    <ConfirmDialog
      title={TITLE}
      message={`${limitText} You can ${suggestion.description}.`}
      confirmLabel="Make it smaller"
      cancelLabel="Choose myself"
      onConfirm={() => onAccept(suggestion.options)}
    />
  );
}
