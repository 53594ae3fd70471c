import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { TabParams } from '../../shared/navigation/routes';

interface SearchFocus {
  inputRef: RefObject<TextInput | null>;
  /** Call before opening a screen, so that the keyboard stays closed on the return. */
  releaseFocus: () => void;
}

/** Focuses the search field whenever the user switches to its tab or presses the tab again. */
export function useSearchFocus(): SearchFocus {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const isTabFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const isReturningRef = useRef(false);

  useEffect(() => {
    if (!isTabFocused) {
      inputRef.current?.blur();
    } else if (isReturningRef.current) {
      isReturningRef.current = false;
    } else {
      inputRef.current?.focus();
    }
  }, [isTabFocused]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        isReturningRef.current = false;
        if (navigation.isFocused()) {
          inputRef.current?.focus();
        }
      }),
    [navigation],
  );

  function releaseFocus(): void {
    isReturningRef.current = true;
    inputRef.current?.blur();
  }

  return { inputRef, releaseFocus };
}
