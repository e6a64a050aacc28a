import { useController } from 'react-hook-form';
import SegmentedControl from '../../../components/molecules/SegmentedControl/SegmentedControl';
import { ORDER_STATES } from '../../../domain/notebook';
import { useTranslation } from '../../../i18n';
import { ORDER_STATE_STYLES } from '../../../utils/theme';

export default function StateField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'state' }).field;
  const options = ORDER_STATES.map((state) => ({
    value: state,
    label: t(`states.${state}`),
    ...ORDER_STATE_STYLES[state],
  }));
  return <SegmentedControl label={t('form.state')} options={options} value={value} onChange={onChange} />;
}
