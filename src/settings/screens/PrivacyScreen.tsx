import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { TRASH_RETENTION_DAYS } from '../../domain/limits';
import { Screen } from '../../shared/layout/Screen';
import type { Topic } from '../components/TopicCard';
import { TopicPage } from '../components/TopicPage';

const TOPICS: Topic[] = [
  {
    icon: Smartphone,
    tone: 'character',
    title: 'Your worlds stay on this device',
    text: 'Entries, pictures, drafts and restore points are kept in the app’s own storage. Realmfolio never connects to the internet.',
  },
  {
    icon: Camera,
    tone: 'item',
    title: 'Photos and camera',
    text: 'Realmfolio asks for access when you add a picture, and copies only the one you choose. Everything else works without it.',
  },
  {
    icon: Share,
    tone: 'event',
    title: 'Files you export',
    text: 'A backup, book or Markdown file goes only where you send it. These files have no password, so anyone who has one can read it. The app keeps a temporary copy so that sharing can finish, even if you delete the world, and clears it at the first launch after a day.',
  },
  {
    icon: CloudOff,
    tone: 'location',
    title: 'Your phone’s own backup',
    text: 'On iPhone and iPad, your worlds and pictures are part of the device backup, if you use one. On Android they are left out of Google’s backup, so export a backup before you change phones.',
  },
  {
    icon: Trash,
    tone: 'map',
    title: 'Deleting',
    text: `A deleted entry waits in Recently deleted for ${TRASH_RETENTION_DAYS} days, and stays in older restore points until they are replaced. Deleting a world removes all of it. Removing the app removes every world.`,
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <TopicPage
        accent="organisation"
        headline="Realmfolio collects nothing"
        introduction="No account, no analytics, no adverts. What you write is yours."
        topics={TOPICS}
      />
    </Screen>
  );
}
