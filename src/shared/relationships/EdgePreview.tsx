import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import type { RelationshipFormProps } from './relationshipForm';
import { RelationshipPill } from './RelationshipPill';

const LEFT_ARROWHEAD_PATH = 'M12 0L0 6L12 12Z';
const RIGHT_ARROWHEAD_PATH = 'M0 0L12 6L0 12Z';

function Arrowhead({ path, color }: { path: string; color: string }): ReactElement {
  return (
    <View>
      <Svg width={12} height={12}>
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}

/** Shows the edge as the chart will draw it. */
export function EdgePreview({ control }: RelationshipFormProps): ReactElement {
  const { tw } = useTheme();
  const [label, color, direction] = useWatch({ control, name: ['label', 'color', 'direction'] });
  const lineStyle = [tw`h-0.75 min-w-1.5 grow`, { backgroundColor: color }];
  return (
    <View aria-hidden style={tw`h-13 flex-1 flex-row items-center`}>
      {direction === 'fromSecond' && <Arrowhead path={LEFT_ARROWHEAD_PATH} color={color} />}
      <View style={lineStyle} />
      {label.trim() !== '' && <RelationshipPill label={label.trim()} color={color} />}
      <View style={lineStyle} />
      {direction === 'fromFirst' && <Arrowhead path={RIGHT_ARROWHEAD_PATH} color={color} />}
    </View>
  );
}
