import AtSign from 'lucide-react-native/icons/at-sign';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';
import { useServices } from '../../shared/state/appContext';
import type { Topic } from '../components/TopicCard';
import { TopicPage } from '../components/TopicPage';

const TOPICS: Topic[] = [
  {
    icon: AtSign,
    tone: 'character',
    title: 'A world that links itself',
    text: 'Keep characters, organisations, items, events and locations. Type @ in your notes to mention one, and search them all at once.',
  },
  {
    icon: Waypoints,
    tone: 'location',
    title: 'Chart and maps',
    text: 'Draw who loves, owes and betrays whom, and pin your story to your own maps.',
  },
  {
    icon: Hourglass,
    tone: 'event',
    title: 'Your world in any year',
    text: 'Read the timeline, see everyone’s age, and let the continuity check find the dead king at the later treaty.',
  },
  {
    icon: ShieldCheck,
    tone: 'organisation',
    title: 'Never lose a word',
    text: 'Drafts, Recently deleted and restore points are always on. A backup file takes a world to a new phone.',
  },
  {
    icon: BookOpen,
    tone: 'item',
    title: 'Bring it in, take it out',
    text: 'Import a spreadsheet. Export a PDF world book, or Markdown notes for Obsidian.',
  },
];

export function ReleaseNotesScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen title="What’s new">
      <TopicPage
        accent="character"
        headline={`Version ${appVersion}`}
        introduction="The first edition of Realmfolio."
        topics={TOPICS}
      />
    </Screen>
  );
}
