import type { ViewProps } from 'react-native';

/** By accessibility action name. */
export type AccessibilityActions = Partial<
  Record<string, readonly [label: string, run: () => void]>
>;

/** Returns the props that offer `actions` to VoiceOver and TalkBack. */
export function getAccessibilityActionProps(actions: AccessibilityActions): ViewProps {
  return {
    accessibilityActions: Object.keys(actions).map((name) => ({ name, label: actions[name]?.[0] })),
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.[1](),
    // iOS never sends `activate` for a double tap. Without this handler it simulates a touch at
    // the center of the view.
    onAccessibilityTap: actions.activate?.[1],
  };
}
