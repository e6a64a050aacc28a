import { Text } from 'react-native';
import { useTheme } from '../../../utils/theme';
import { useStyles } from './styles';

/**
 * @param {string} variant A key of `typography`.
 * @param {string} color A colour token.
 */
export default function AppText({ variant = 'body', color = 'text', isBold, isCentered, style, ...textProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      style={[
        styles[variant],
        isBold ? styles.bold : styles.regular,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
