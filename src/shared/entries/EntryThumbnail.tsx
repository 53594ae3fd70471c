import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { getInitials } from '../images/getInitials';
import { StoredImage } from '../images/StoredImage';
import { useTheme } from '../theme/useTheme';
import { ENTRY_ICONS } from './entryIcons';

interface EntryThumbnailProps {
  entry: Pick<Entry, 'type' | 'name' | 'imagePath'>;
  size?: number;
}

export function EntryThumbnail({ entry, size = 44 }: EntryThumbnailProps): ReactElement {
  const { tw, accents } = useTheme();
  const { type, name, imagePath } = entry;
  const Icon = ENTRY_ICONS[type];
  const borderRadius = type === 'character' ? size / 2 : size * 0.22;
  const initials = type === 'character' ? getInitials(name, 2) : '';
  return (
    <View
      aria-hidden
      style={[
        tw.style(`overflow-hidden bg-${type}-fill`),
        { width: size, height: size, borderRadius },
      ]}
    >
      <StoredImage
        imagePath={imagePath}
        // A centred crop of a full-length portrait would omit the head.
        contentPosition={type === 'character' ? 'top' : 'center'}
        fallback={
          <View
            style={[
              tw.style(`flex-1 items-center justify-center border border-${type}-border`),
              { borderRadius },
            ]}
          >
            {initials === '' ? (
              <Icon size={size * 0.46} color={accents[type].text} />
            ) : (
              <Text
                allowFontScaling={false}
                style={[tw.style(`font-extrabold text-${type}-text`), { fontSize: size * 0.35 }]}
              >
                {initials}
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}
