import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import IconButton from '../../components/atoms/IconButton/IconButton';
import ActionSheet from '../../components/molecules/ActionSheet/ActionSheet';
import Header from '../../components/molecules/Header/Header';
import { useTranslation } from '../../i18n';
import { selectShop } from '../../store/selectors';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useServices } from '../../utils/ServicesContext';
import BackButton from '../shared/BackButton';
import DeleteShopDialog from '../shared/DeleteShopDialog';
import ShopSummary from './ShopSummary';

function ShopHeader({ shopId, canReorder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { setShopPinned } = useActions();
  const shop = useNotebookStore((state) => selectShop(state, shopId));
  const [overlay, setOverlay] = useState(null);
  const hideOverlay = () => setOverlay(null);

  function togglePin() {
    system.playSelectionHaptic();
    setShopPinned(shopId, !shop.pinned);
  }

  const menuActions = [
    {
      name: 'edit',
      icon: 'create-outline',
      label: t('shop.edit'),
      onPress: () => navigation.navigate('ShopForm', { shopId }),
    },
    canReorder && {
      name: 'reorder',
      icon: 'swap-vertical',
      label: t('reorder.title'),
      onPress: () => navigation.navigate('ReorderOrders', { shopId }),
    },
    {
      name: 'delete',
      icon: 'trash-outline',
      tone: 'danger',
      label: t('shop.delete'),
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <Header
      leading={<BackButton />}
      trailing={
        <>
          <IconButton
            icon="pin"
            label={t(shop.pinned ? 'shop.unpin' : 'shop.pin')}
            color={shop.pinned ? 'headerEnd' : 'onHeader'}
            background={shop.pinned ? 'onHeader' : 'headerControl'}
            onPress={togglePin}
          />
          <IconButton icon="ellipsis-horizontal" label={t('shop.menu')} onPress={() => setOverlay('menu')} />
        </>
      }
    >
      <ShopSummary shop={shop} />
      {overlay === 'menu' && <ActionSheet title={shop.name} actions={menuActions} onDismiss={hideOverlay} />}
      {overlay === 'delete' && (
        <DeleteShopDialog shop={shop} onDismiss={hideOverlay} onBeforeDelete={() => navigation.goBack()} />
      )}
    </Header>
  );
}

export default memo(ShopHeader);
