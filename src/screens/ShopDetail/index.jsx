import { useEffect } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../components/atoms/Button/Button';
import BottomBar from '../../components/molecules/BottomBar/BottomBar';
import EmptyState from '../../components/molecules/EmptyState/EmptyState';
import { useTranslation } from '../../i18n';
import { selectShop, selectShopOrders } from '../../store/selectors';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import SaveFailureNotice from '../shared/SaveFailureNotice';
import OrderList from './OrderList';
import ShopHeader from './ShopHeader';
import { useStyles } from './styles';
import UndoToast from './UndoToast';

/** Params: `shopId`, and optionally the `orderId` to scroll to and highlight. */
export default function ShopDetailScreen({ navigation, route }) {
  const { shopId, orderId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { recordShopView } = useActions();
  const hasShop = useNotebookStore((state) => selectShop(state, shopId) !== undefined);
  const orders = useNotebookStore(useShallow((state) => selectShopOrders(state, shopId)));
  const hasUsualOrders = orders.some((order) => order.state === 'usual');

  useEffect(() => {
    recordShopView(shopId);
  }, [recordShopView, shopId]);

  if (!hasShop) return null;

  return (
    <>
      <ShopHeader shopId={shopId} canReorder={orders.length > 1} />
      <SaveFailureNotice />
      <View style={styles.body}>
        {orders.length > 0 ? (
          <OrderList orders={orders} highlightedOrderId={orderId} />
        ) : (
          <EmptyState icon="heart-outline" title={t('shop.emptyTitle')} message={t('shop.emptyMessage')} />
        )}
        <UndoToast />
      </View>
      <BottomBar>
        <Button
          variant={hasUsualOrders ? 'tinted' : 'filled'}
          icon="add"
          label={t('shop.addOrders')}
          onPress={() => navigation.navigate('AddOrders', { shopId })}
        />
        {hasUsualOrders && (
          <Button
            icon="expand"
            label={t('shop.counterView')}
            onPress={() => navigation.navigate('CounterView', { shopId })}
          />
        )}
      </BottomBar>
    </>
  );
}
