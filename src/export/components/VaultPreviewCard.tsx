import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { listLiveImagePaths } from '../../domain/imagePaths';
import { formatCount } from '../../domain/text';
import { AccentCard } from '../../shared/components/AccentCard';
import { IconBadge } from '../../shared/components/IconBadge';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { IMAGE_DIRECTORY, listPageDirectories } from '../markdown/vaultIndex';

/** The directories of the archive, with the number of files in each. */
export function VaultPreviewCard({ includesImages }: { includesImages: boolean }): ReactElement {
  const { tw, accents, colors } = useTheme();
  const world = useWorld();
  const imageCount = listLiveImagePaths(world).length;
  const directories = [
    ...listPageDirectories(world).map(({ name, type, subjects }) => ({
      name,
      color: accents[type].accent,
      fileCount: subjects.length,
    })),
    {
      name: IMAGE_DIRECTORY,
      color: colors.secondaryText,
      fileCount: includesImages ? imageCount : 0,
    },
  ].filter(({ fileCount }) => fileCount > 0);
  return (
    <AccentCard accent="location">
      <View style={tw`items-center gap-1 px-4 pt-4`}>
        <IconBadge icon={FileText} tone="location" size={56} />
        <Text role="heading" style={tw`type-title pt-2 text-center text-location-title`}>
          Your world as plain text
        </Text>
        <Text style={tw`type-secondary text-center text-location-text`}>
          One linked file for each entry, ready for Obsidian or any text editor.
        </Text>
      </View>
      <View style={tw`m-3.5 gap-2 rounded-control bg-card px-3.5 py-3`}>
        {directories.map(({ name, color, fileCount }) => (
          <View key={name} accessible style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
            <Folder size={19} color={color} fill={color} fillOpacity={0.25} />
            <Text style={tw`type-label grow`}>{name}</Text>
            <Text style={tw`type-caption`}>{formatCount(fileCount, 'file')}</Text>
          </View>
        ))}
      </View>
    </AccentCard>
  );
}
