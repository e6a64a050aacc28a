import debounce from 'lodash/debounce';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

const IDLE_DELAY_MS = 200;
// Reanimated skips the transition when the phone's Reduce Motion setting is on.
const TRANSITION = LinearTransition.duration(220);

export const IsListIdleContext = createContext(false);

/**
 * FlashList also moves cells when it measures and recycles them, which must not animate. The list counts as idle
 * IDLE_DELAY_MS after it mounts, after `layoutKey` changes, and after the last call of `markActive`.
 */
export function useListIdleState(layoutKey) {
  const [idleLayoutKey, setIdleLayoutKey] = useState(null);
  const scheduleIdle = useMemo(() => debounce(() => setIdleLayoutKey(layoutKey), IDLE_DELAY_MS), [layoutKey]);

  useEffect(() => {
    scheduleIdle();
    return scheduleIdle.cancel;
  }, [scheduleIdle]);

  function markActive() {
    setIdleLayoutKey(null);
    scheduleIdle();
  }

  return { isIdle: idleLayoutKey === layoutKey, markActive };
}

/** A FlashList cell that slides to its new position when a row changes section. */
export default function AnimatedCell({ index, ...viewProps }) {
  const isIdle = useContext(IsListIdleContext);
  return <Animated.View layout={isIdle ? TRANSITION : undefined} {...viewProps} />;
}
