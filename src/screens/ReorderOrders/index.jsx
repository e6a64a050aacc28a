import { useShallow } from 'zustand/react/shallow';
import AppText from '../../components/atoms/AppText/AppText';
import Card from '../../components/atoms/Card/Card';
import Header from '../../components/molecules/Header/Header';
import DragHandle from '../../components/molecules/SortableList/DragHandle';
import SortableList from '../../components/molecules/SortableList/SortableList';
import { indexById } from '../../domain/records';
import { useTranslation } from '../../i18n';
import { selectShopOrders } from '../../store/selectors';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import BackButton from '../shared/BackButton';
import { getOrderSections } from '../shared/getOrderSections';
import SaveFailureNotice from '../shared/SaveFailureNotice';
import { useListContentStyle } from '../shared/useListContentStyle';
import { useStyles } from './styles';

/** Params: `shopId`. Each move is saved as it happens. */
export default function ReorderOrdersScreen({ route }) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { t } = useTranslation();
  const { moveOrder } = useActions();
  const orders = useNotebookStore(useShallow((state) => selectShopOrders(state, route.params.shopId)));
  const ordersById = indexById(orders);
  const sections = getOrderSections(t, orders)
    .filter(({ rows }) => rows.length > 0)
    .map((section) => ({ ...section, rows: section.rows.map((order) => order.id) }));

  function renderRow(orderId) {
    const { content } = ordersById.get(orderId);
    return (
      <Card style={styles.row}>
        <AppText testID="order-content" variant="headline" numberOfLines={2} style={styles.content}>
          {content}
        </AppText>
        <DragHandle name={content} />
      </Card>
    );
  }

  return (
    <>
      <Header leading={<BackButton />} title={t('reorder.title')} />
      <SaveFailureNotice />
      <SortableList
        sections={sections}
        renderRow={renderRow}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <AppText variant="footnote" color="textSecondary" style={styles.hint}>
            {t('reorder.hint')}
          </AppText>
        }
        onMove={moveOrder}
      />
    </>
  );
}
