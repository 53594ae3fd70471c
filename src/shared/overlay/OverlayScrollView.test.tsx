import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createTheme } from '../theme/createTheme';
import { ThemeContext } from '../theme/useTheme';
import { OverlayScrollView } from './OverlayScrollView';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } } };

/** Renders a focused input whose bottom edge is at `bottom`, with the keyboard open. */
function renderFocusedInput(bottom: number): void {
  const inputRef = createRef<View>();
  render(
    <ThemeContext value={createTheme('moss', false)}>
      <OverlayScrollView contentStyle={null}>
        <View ref={inputRef} aria-label="Year" />
      </OverlayScrollView>
    </ThemeContext>,
  );
  const input = inputRef.current!;
  input.measureLayout = (_container, onSuccess) => onSuccess(0, bottom - 48, 390, 48);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
}

describe('OverlayScrollView', () => {
  it('scrolls to a focused input that the keyboard pushes out of view', () => {
    renderFocusedInput(500);

    fireEvent(screen.getByLabelText('Year'), 'layout', LAYOUT_EVENT);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 332, animated: false });
  });

  it('stays at the top while the focused input fits', () => {
    renderFocusedInput(100);

    fireEvent(screen.getByLabelText('Year'), 'layout', LAYOUT_EVENT);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
  });
});
