import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/atoms/IconButton/IconButton';
import { useTranslation } from '../../i18n';

export default function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />;
}
