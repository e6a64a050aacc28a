import { useState } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppText from '../../components/atoms/AppText/AppText';
import Icon from '../../components/atoms/Icon/Icon';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { useTheme } from '../../utils/theme';
import { useStyles } from './styles';

/** What a SwipeRow uncovers: the advance state on the left, or the action buttons on the right. */
export default function SwipeUnderlay({ offset, onClose, ...initialProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  // The order's state changes while the row is still closing, and the labels must not change with it.
  const [{ actions, advanceAction }] = useState(initialProps);
  const advanceStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const actionsStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 0 : 1 }));

  return (
    <>
      {advanceAction && (
        <Animated.View
          aria-hidden
          style={[styles.advance, { backgroundColor: colors[advanceAction.tone] }, advanceStyle]}
        >
          <Icon name={advanceAction.icon} size={20} color="onFilled" />
          <AppText variant="footnote" color="onFilled" isBold>
            {advanceAction.shortLabel}
          </AppText>
        </Animated.View>
      )}
      <Animated.View style={[styles.swipeActions, actionsStyle]}>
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
    </>
  );
}
