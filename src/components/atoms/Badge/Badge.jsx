import { View } from 'react-native';
import { useTheme } from '../../../utils/theme';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import { useStyles } from './styles';

export default function Badge({ label, icon, tone = 'textSecondary' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="caption" color={tone} isBold>
        {label}
      </AppText>
    </View>
  );
}
