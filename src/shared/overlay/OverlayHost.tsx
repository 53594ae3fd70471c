import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useOverlayStore } from '../state/appContext';
import { WorldProvider } from '../state/WorldProvider';
import { useTheme } from '../theme/useTheme';
import { OverlayLayer } from './OverlayLayer';

/** Renders overlays in the view tree, because iOS cannot present a modal while another closes. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <View style={tw`flex-1 overflow-hidden bg-page`}>
      <View style={tw`flex-1`} collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      <WorldProvider isActive>
        {overlays.map((overlay) => (
          <OverlayLayer
            key={overlay.id}
            overlay={overlay}
            isVisible={overlay === overlays.at(-1)}
          />
        ))}
      </WorldProvider>
    </View>
  );
}
