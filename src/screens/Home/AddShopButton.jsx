import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/atoms/Icon/Icon';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { useTranslation } from '../../i18n';
import { spacing } from '../../utils/theme';
import { useStyles } from './styles';

export default function AddShopButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.addButtonArea, { bottom: insets.bottom + spacing.lg }]}>
      <View style={styles.addButtonColumn}>
        <Touchable label={t('home.addShop')} style={styles.addButton} onPress={onPress}>
          <Icon name="add" size={30} color="onFilled" />
        </Touchable>
      </View>
    </View>
  );
}
