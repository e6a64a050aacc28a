import { View } from 'react-native';
import { useTheme } from '../../../utils/theme';
import Icon from '../Icon/Icon';
import { useStyles } from './styles';

/** An icon on its tone's tint: a rounded square in rows, a circle in dialogs and empty states. */
export default function IconTile({ icon, tone = 'primary', size = 36, isRound }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
