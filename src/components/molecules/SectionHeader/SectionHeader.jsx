import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { joinLabel } from '../../../utils/accessibility';
import AppText from '../../atoms/AppText/AppText';
import Badge from '../../atoms/Badge/Badge';
import Icon from '../../atoms/Icon/Icon';
import { useStyles } from './styles';

export default function SectionHeader({ title, count, icon, tone }) {
  const styles = useStyles();
  const { formatNumber } = useTranslation();
  const countLabel = count === undefined ? null : formatNumber(count);
  return (
    <View accessible role="heading" aria-label={joinLabel(title, countLabel)} style={styles.header}>
      {icon && <Icon name={icon} size={17} color={tone} />}
      <AppText isBold style={styles.title}>
        {title}
      </AppText>
      {countLabel && <Badge label={countLabel} tone={tone} />}
    </View>
  );
}
