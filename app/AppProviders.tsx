import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '../src/shared/overlay/OverlayHost';
import { ToastHost } from '../src/shared/overlay/ToastHost';
import { AppContext, type AppRuntime } from '../src/shared/state/appContext';
import { ThemeProvider } from '../src/shared/theme/ThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  function handleRenderError(error: unknown): void {
    runtime.services.logError(error);
    // An overlay that threw would throw again after the reset.
    runtime.overlayStore.setState({ overlays: [] });
  }

  return (
    <AppContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary onError={handleRenderError}>
                <OverlayHost>{children}</OverlayHost>
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
