import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../utils/theme';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import { useStyles } from './styles';

/**
 * @param {'filled' | 'tinted' | 'plain'} variant
 * @param {string} tone One of TONES; any colour token for the plain variant.
 * @param {boolean} isBusy Shows a spinner and ignores presses.
 * @param {boolean} isStandalone Gives a comfortable width to a button that its parent does not stretch.
 */
export default function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isBusy = false,
  isStandalone,
  style,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === 'filled' ? 'onFilled' : tone;
  const backgroundColor = { filled: colors[tone], tinted: colors[`${tone}Tint`] }[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, isStandalone && styles.standalone, { backgroundColor }, style]}
      onPress={onPress}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} size={19} color={color} />}
      <AppText isBold isCentered color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
