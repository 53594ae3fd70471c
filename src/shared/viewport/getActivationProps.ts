import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

/** Makes a view a button for screen readers. Touches go to the viewport, not to the view. */
export function getActivationProps(label: string, onActivate: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
