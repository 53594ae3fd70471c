import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';

import type { Point } from '../../domain/geometry';
import { Button } from '../../shared/components/Button';
import { ButtonRow } from '../../shared/components/ButtonRow';
import { Card } from '../../shared/components/Card';
import { IconButton } from '../../shared/components/IconButton';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { COMPACT_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useTheme } from '../../shared/theme/useTheme';
import type { MapScene } from '../hooks/useMapScene';
import type { PinEditing, Placement } from '../hooks/usePinEditing';
import { describePinPosition, toMapPoint, toPinPosition } from '../utils/pinPositions';

/** In screen dp, so that zooming in gives finer steps. */
const STEP_LENGTH = 16;
const ARROWS = [
  { label: 'Move left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: 'Move up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { label: 'Move down', icon: ArrowDown, direction: { x: 0, y: 1 } },
  { label: 'Move right', icon: ArrowRight, direction: { x: 1, y: 0 } },
];

interface PlacementCardProps {
  placement: Placement;
  scene: MapScene;
  editing: PinEditing;
}

/** Positions a pin without a long press or a drag. */
export function PlacementCard({ placement, scene, editing }: PlacementCardProps): ReactElement {
  const { pin, position } = placement;
  const { tw } = useTheme();
  useAnnouncement(`Pin at ${describePinPosition(position)}`);

  function moveOneStep(direction: Point): void {
    const distance = STEP_LENGTH / scene.viewport.camera.get().scale;
    const { x, y } = toMapPoint(position, scene.contentBounds);
    const point = { x: x + direction.x * distance, y: y + direction.y * distance };
    editing.setPlacement({ pin, position: toPinPosition(point, scene.contentBounds) });
    scene.revealPoint(point);
  }

  const confirmation = useAsyncAction(async () =>
    pin ? editing.savePosition(pin, position) : editing.startNewPin(position),
  );

  return (
    <Card style={tw`floating shrink`}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`gap-2`}>
        <Text
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={tw`type-name text-center`}
        >
          Tap the spot, or use the arrows
        </Text>
        <View style={tw`flex-row justify-evenly rounded-full bg-page`}>
          {ARROWS.map(({ label, icon, direction }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={() => moveOneStep(direction)}
            />
          ))}
        </View>
      </ScrollView>
      <ButtonRow>
        <Button label="Cancel" onPress={() => editing.setPlacement(null)} />
        <Button
          label={pin ? 'Move here' : 'Pin here'}
          variant="primary"
          isBusy={confirmation.isPending}
          onPress={confirmation.run}
        />
      </ButtonRow>
    </Card>
  );
}
