import debounce from 'lodash/debounce';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

const SETTLE_MS = 200;
// Reanimated skips the transition when the phone's Reduce Motion setting is on.
const TRANSITION = LinearTransition.duration(220);

export const IsListSettledContext = createContext(false);

/**
 * FlashList also moves cells when it measures and recycles them, which must not animate. The list calls
 * `markUnsettled` on load and on scroll; it counts as settled after SETTLE_MS without a call.
 */
export function useListSettling() {
  const [isSettled, setIsSettled] = useState(false);
  const scheduleSettled = useMemo(() => debounce(() => setIsSettled(true), SETTLE_MS), []);
  useEffect(() => scheduleSettled.cancel, [scheduleSettled]);

  function markUnsettled() {
    setIsSettled(false);
    scheduleSettled();
  }

  return { isSettled, markUnsettled };
}

/** A FlashList cell that slides to its new position when a row changes section. */
export default function AnimatedCell({ index, ...viewProps }) {
  const isSettled = useContext(IsListSettledContext);
  return <Animated.View layout={isSettled ? TRANSITION : undefined} {...viewProps} />;
}
