import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { get, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { useTheme } from '../../../shared/theme/useTheme';
import type { FormValues } from '../form/formValues';
import { FormScrollContext, type FormScroll } from './formScrollContext';

/** The space between the caret and the keyboard. It fits a `KeyboardBar` and a row of suggestions. */
const CARET_CLEARANCE = 116;

export interface FormScrollHandle {
  scrollToFirstError: (errors: FieldErrors<FormValues>) => Promise<void>;
}

interface FormScrollViewProps {
  ref: Ref<FormScrollHandle>;
  /** Blocks input, which a save in progress would not include. */
  isDisabled: boolean;
  children: ReactNode;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_, top) => resolve(top)));
}

export function FormScrollView({ ref, isDisabled, children }: FormScrollViewProps): ReactElement {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const shouldRevealInputRef = useRef(false);
  const [formScroll] = useState((): FormScroll => ({
    anchors: new Map(),
    revealInputAfterLayout() {
      shouldRevealInputRef.current = true;
    },
  }));

  function handleContentSizeChange(): void {
    if (shouldRevealInputRef.current) {
      shouldRevealInputRef.current = false;
      scrollViewRef.current?.assureFocusedInputVisible();
    }
  }

  useImperativeHandle(ref, () => ({
    async scrollToFirstError(errors) {
      const content = contentRef.current;
      const invalidAnchors = [...formScroll.anchors].filter(([, names]) =>
        names.some((name) => get(errors, name)),
      );
      if (content && invalidAnchors.length > 0) {
        const tops = await Promise.all(invalidAnchors.map(([view]) => measureTop(view, content)));
        scrollViewRef.current?.scrollTo({ y: Math.min(...tops), animated: !isMotionReduced });
      }
    },
  }));

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      bottomOffset={CARET_CLEARANCE}
      keyboardDismissMode="interactive"
      onContentSizeChange={handleContentSizeChange}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[tw`gap-2.5`, { pointerEvents: isDisabled ? 'none' : 'auto' }]}
      >
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScreenScrollView>
  );
}
