import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { WorldDetails } from '../../domain/schemas/worldSchemas';
import { getInitials } from '../../shared/images/getInitials';
import { StoredImage } from '../../shared/images/StoredImage';
import { COVER_SCRIM } from '../../shared/theme/coverGradients';
import { useTheme } from '../../shared/theme/useTheme';
import { GeneratedCover } from './GeneratedCover';

interface WorldCoverProps extends ViewProps {
  world: Pick<WorldDetails, 'id' | 'name' | 'coverImagePath'>;
}

/** The cover of `world` as a background. It is darkened when there are `children` on top. */
export function WorldCover({
  world,
  style,
  children,
  ...viewProps
}: WorldCoverProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View {...viewProps} style={[tw`overflow-hidden bg-scrim`, style]}>
      <View style={tw`absolute inset-0`}>
        <StoredImage
          imagePath={world.coverImagePath}
          // iOS would decode the image to fit inside the frame, then magnify it to cover the frame.
          enforceEarlyResizing={false}
          fallback={
            <GeneratedCover
              worldId={world.id}
              initial={children ? null : getInitials(world.name, 1)}
            />
          }
        />
      </View>
      {children && <LinearGradient colors={COVER_SCRIM} style={tw`absolute inset-0`} />}
      {children}
    </View>
  );
}
