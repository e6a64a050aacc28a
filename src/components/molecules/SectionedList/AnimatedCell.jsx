import debounce from 'lodash/debounce';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

const IDLE_DELAY_MS = 200;
// Reanimated skips the transition when the phone's Reduce Motion setting is on.
const TRANSITION = LinearTransition.duration(220);

export const IsListIdleContext = createContext(false);

/**
 * FlashList also moves cells when it measures and recycles them, which must not animate. The list calls
 * `markActive` on load and on scroll; it counts as idle after IDLE_DELAY_MS without a call.
 */
export function useListIdleState() {
  const [isIdle, setIsIdle] = useState(false);
  const scheduleIdle = useMemo(() => debounce(() => setIsIdle(true), IDLE_DELAY_MS), []);
  useEffect(() => scheduleIdle.cancel, [scheduleIdle]);

  function markActive() {
    setIsIdle(false);
    scheduleIdle();
  }

  return { isIdle, markActive };
}

/** A FlashList cell that slides to its new position when a row changes section. */
export default function AnimatedCell({ index, ...viewProps }) {
  const isIdle = useContext(IsListIdleContext);
  return <Animated.View layout={isIdle ? TRANSITION : undefined} {...viewProps} />;
}
