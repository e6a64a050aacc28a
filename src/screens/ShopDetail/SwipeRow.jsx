import { useLayoutEffect } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../utils/ServicesContext';
import { SWIPE_ACTION_WIDTH, useStyles } from './styles';
import { AdvanceLabel, SwipeButtons } from './SwipeControls';

const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 64;
const MAX_ADVANCE_DISTANCE = 150;
// A swipe that starts this close to the screen's left edge belongs to the system's back gesture.
const BACK_GESTURE_WIDTH = 32;
const SLIDE = { duration: 160 };

/**
 * A right swipe runs `advanceAction`, if there is one. A left swipe slides `actions` in as buttons.
 *
 * @param {boolean} isSwiped True from the start of a swipe until the row has closed.
 * @param setSwipedId The list's state setter for the id of the swiped row.
 */
export default function SwipeRow({ id, isSwiped, actions, advanceAction, setSwipedId, children }) {
  const styles = useStyles();
  const { playSelectionHaptic } = useServices().system;
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const isFromEdge = useSharedValue(false);
  const openOffset = -actions.length * SWIPE_ACTION_WIDTH;
  const maxOffset = advanceAction ? MAX_ADVANCE_DISTANCE : 0;

  // Another row was swiped, the list scrolled, or this cell was recycled.
  useLayoutEffect(() => {
    if (!isSwiped) offset.set(0);
  }, [isSwiped, offset]);

  function markClosed() {
    setSwipedId((swipedId) => (swipedId === id ? null : swipedId));
  }

  function closeRow() {
    offset.set(withTiming(0, SLIDE, (isFinished) => isFinished && scheduleOnRN(markClosed)));
  }

  function finishSwipe(distance, wasOpen) {
    const shouldOpen = wasOpen ? distance < COMMIT_DISTANCE : distance <= -COMMIT_DISTANCE;
    if (shouldOpen) {
      offset.set(withTiming(openOffset, SLIDE));
      playSelectionHaptic();
      return;
    }
    closeRow();
    if (!wasOpen && distance >= COMMIT_DISTANCE) advanceAction?.onPress();
  }

  const pan = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH / 2 })
    .onBegin((event) => isFromEdge.set(event.absoluteX < BACK_GESTURE_WIDTH))
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(setSwipedId, id);
    })
    .onUpdate((event) => {
      if (isFromEdge.get()) return;
      offset.set(clamp(startOffset.get() + event.translationX, openOffset, startOffset.get() < 0 ? 0 : maxOffset));
    })
    .onEnd((event, isCompleted) => {
      scheduleOnRN(finishSwipe, isCompleted && !isFromEdge.get() ? event.translationX : 0, startOffset.get() < 0);
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: Math.max(offset.get(), 0) }] }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        {isSwiped && <AdvanceLabel offset={offset} initialAction={advanceAction} />}
        <Animated.View style={slideStyle}>{children}</Animated.View>
        {isSwiped && <Pressable aria-hidden style={styles.cover} onPress={closeRow} />}
        {isSwiped && (
          <SwipeButtons offset={offset} openOffset={openOffset} initialActions={actions} onClose={closeRow} />
        )}
      </View>
    </GestureDetector>
  );
}
