import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import ActionSheet from '../../components/molecules/ActionSheet/ActionSheet';
import { useTranslation } from '../../i18n';
import { useActions } from '../../store/StoreContext';
import { getActionProps } from '../../utils/accessibility';
import { useServices } from '../../utils/ServicesContext';
import DeleteShopDialog from '../shared/DeleteShopDialog';

const ShowOverlayContext = createContext(null);

/** Renders the long-press menu and the delete dialog for the rows inside, which lists may recycle at any time. */
export default function ShopMenuProvider({ children }) {
  const [overlay, showOverlay] = useState(null);
  return (
    <ShowOverlayContext value={showOverlay}>
      {children}
      {overlay}
    </ShowOverlayContext>
  );
}

/** Returns a function that gives the Touchable props for a shop: tap, long-press, and screen reader actions. */
export function useShopPressProps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { setShopPinned, recordShopView } = useActions();
  const showOverlay = useContext(ShowOverlayContext);
  const hideOverlay = () => showOverlay(null);

  return function getShopPressProps(shop, hasUsualOrders) {
    const params = { shopId: shop.id };
    const actions = [
      hasUsualOrders && {
        name: 'counterView',
        icon: 'expand',
        label: t('shop.counterView'),
        onPress() {
          navigation.navigate('CounterView', params);
          recordShopView(shop.id);
        },
      },
      {
        name: 'pin',
        icon: shop.pinned ? 'pin-slash' : 'pin',
        label: t(shop.pinned ? 'shop.unpin' : 'shop.pin'),
        onPress: () => setShopPinned(shop.id, !shop.pinned),
      },
      {
        name: 'edit',
        icon: 'create-outline',
        label: t('common.edit'),
        onPress: () => navigation.navigate('ShopForm', params),
      },
      {
        name: 'delete',
        icon: 'trash-outline',
        tone: 'danger',
        label: t('common.delete'),
        onPress: () => showOverlay(<DeleteShopDialog shop={shop} onDismiss={hideOverlay} />),
      },
    ];

    return {
      ...getActionProps(actions),
      onPress() {
        Keyboard.dismiss();
        navigation.navigate('ShopDetail', params);
      },
      onLongPress() {
        system.playImpactHaptic();
        showOverlay(<ActionSheet title={shop.name} actions={actions} onDismiss={hideOverlay} />);
      },
    };
  };
}
