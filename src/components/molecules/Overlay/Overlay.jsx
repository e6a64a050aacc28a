import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackButton } from '../../../utils/useBackButton';
import { SetOverlaysContext } from './OverlayHost';
import { useStyles } from './styles';

const ENTERING = FadeIn.duration(140);

/**
 * Shows `children` over a scrim in the nearest OverlayHost while mounted.
 *
 * @param onDismiss Called by Android's Back and by the screen reader's escape gesture.
 * @param {boolean} shouldDismissOnScrim Whether a tap on the scrim calls onDismiss too.
 */
export default function Overlay({ shouldDismissOnScrim = true, onDismiss, children }) {
  const styles = useStyles();
  const setOverlays = useContext(SetOverlaysContext);
  const id = useId();

  useBackButton(onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    const element = (
      <Animated.View
        accessibilityViewIsModal
        entering={ENTERING}
        style={styles.layer}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable aria-hidden disabled={!shouldDismissOnScrim} style={styles.scrim} onPress={onDismiss} />
        {children}
      </Animated.View>
    );
    setOverlays((overlays) => [...overlays, { id, element }]);
    return () => setOverlays((overlays) => overlays.filter((overlay) => overlay.id !== id));
  }, [children, id, onDismiss, setOverlays, shouldDismissOnScrim, styles]);

  return null;
}
