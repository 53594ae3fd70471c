import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Touchable } from '../../src/shared/components/Touchable';
import { BAR_FONT_SCALE_LIMIT } from '../../src/shared/layout/fontScaleLimits';
import { useTheme } from '../../src/shared/theme/useTheme';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={[tw`border-t border-divider bg-card`, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={tw`w-full max-w-170 flex-row self-center px-1`}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.primary : colors.secondaryText;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              style={tw`grow items-center gap-0.5 pb-1 pt-2`}
            >
              <View
                style={tw.style(
                  'h-7.5 w-13.5 items-center justify-center rounded-full',
                  isSelected ? 'bg-primary/15' : 'bg-card',
                )}
              >
                {descriptors[route.key]?.options.tabBarIcon?.({
                  focused: isSelected,
                  color,
                  size: 21,
                })}
              </View>
              <Text
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={[
                  tw.style(
                    'type-caption text-[12px]',
                    isSelected ? 'font-extrabold' : 'font-semibold',
                  ),
                  { color },
                ]}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
