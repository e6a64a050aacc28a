import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/**
 * Props that offer `actions` in the screen reader's actions menu. Falsy entries are skipped.
 *
 * @param {{ name: string, label: string, onPress: () => void }[]} actions
 */
export function getActionProps(actions) {
  const availableActions = actions.filter(Boolean);
  return {
    accessibilityActions: availableActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      availableActions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
}

export function joinLabel(...parts) {
  return parts.filter(Boolean).join(', ');
}
