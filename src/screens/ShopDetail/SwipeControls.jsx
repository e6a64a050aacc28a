import { useState } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppText from '../../components/atoms/AppText/AppText';
import Icon from '../../components/atoms/Icon/Icon';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { useTheme } from '../../utils/theme';
import { useStyles } from './styles';

// Both components keep the actions that they mounted with, because the order's state changes while its row is still
// closing, and the labels must not change with it.

/** The target state, uncovered by a right swipe. */
export function AdvanceLabel({ offset, initialAction }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [action] = useState(initialAction);
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  if (!action) return null;
  const { icon, tone, shortLabel } = action;

  return (
    <Animated.View aria-hidden style={[styles.advance, { backgroundColor: colors[tone] }, visibilityStyle]}>
      <Icon name={icon} size={20} color="onFilled" />
      <AppText variant="footnote" color="onFilled" isBold>
        {shortLabel}
      </AppText>
    </Animated.View>
  );
}

/** The buttons of a left swipe. They slide over the row, so the start of the order stays readable. */
export function SwipeButtons({ offset, openOffset, initialActions, onClose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [actions] = useState(initialActions);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() - openOffset }] }));

  return (
    <Animated.View style={[styles.swipeActions, slideStyle]}>
      {actions.map(({ name, label, shortLabel, icon, tone, onPress }) => (
        <Touchable
          key={name}
          label={label}
          style={[styles.swipeAction, { backgroundColor: colors[tone] }]}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <Icon name={icon} size={20} color="onFilled" />
          <AppText variant="caption" color="onFilled" isBold isCentered numberOfLines={1} adjustsFontSizeToFit>
            {shortLabel}
          </AppText>
        </Touchable>
      ))}
    </Animated.View>
  );
}
