import NotebookText from 'lucide-react-native/icons/notebook-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import type { Entry } from '../../../domain/schemas/entrySchemas';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Section';
import { NotesCard } from './NotesCard';
import { UnresolvedMentionChips } from './UnresolvedMentionChips';

interface NotesSectionProps {
  entry: Entry;
  onWrite: () => void;
}

export function NotesSection({ entry, onWrite }: NotesSectionProps): ReactElement {
  return (
    <Section icon={NotebookText} title="Notes">
      {entry.notes.trim() === '' ? (
        <Button label="Write notes" icon={PencilLine} variant="dashed" onPress={onWrite} />
      ) : (
        <>
          <NotesCard entry={entry} />
          <UnresolvedMentionChips source={entry} />
        </>
      )}
    </Section>
  );
}
