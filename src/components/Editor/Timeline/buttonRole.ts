import type {ViewProps} from 'react-native';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

/** Makes a view a button for screen readers. Touches reach it through the timeline's gestures. */
export function getButtonRoleProps(
  label: string,
  onActivate: () => void,
): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: onActivate,
  };
}
