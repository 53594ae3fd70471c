import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrashSubject } from '../../domain/schemas/trashSchemas';
import { IconBadge } from '../../shared/components/IconBadge';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { StoredImage } from '../../shared/images/StoredImage';
import { useTheme } from '../../shared/theme/useTheme';

const SIZE = 52;

export function TrashThumbnail({ subject }: { subject: TrashSubject }): ReactElement {
  const { tw } = useTheme();
  if (subject.kind === 'entry') {
    return <EntryThumbnail entry={subject.record} size={SIZE} />;
  }
  return (
    <View aria-hidden style={[tw`overflow-hidden rounded-control`, { width: SIZE, height: SIZE }]}>
      <StoredImage
        imagePath={subject.record.imagePath}
        fallback={<IconBadge icon={MapIcon} tone="map" size={SIZE} />}
      />
    </View>
  );
}
