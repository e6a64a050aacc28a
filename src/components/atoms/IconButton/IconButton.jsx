import { View } from 'react-native';
import { useTheme } from '../../../utils/theme';
import Icon from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import { useStyles } from './styles';

/** A 40-point tile inside a 48-point target. `color` and `background` are colour tokens; the defaults suit the header. */
export default function IconButton({ icon, color = 'onHeader', background = 'headerControl', ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}
