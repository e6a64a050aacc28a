import { Pressable } from 'react-native';
import { useStyles } from './styles';

/**
 * A button that shows when it is pressed.
 *
 * @param {string} label The accessibility label.
 * @param {boolean} isRow Tints the background instead of fading, so that nothing behind the row shows through.
 */
export default function Touchable({ label, isRow, style, ...pressableProps }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && (isRow ? styles.tinted : styles.faded)]}
      {...pressableProps}
    />
  );
}
