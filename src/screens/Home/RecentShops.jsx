import { memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../components/atoms/AppText/AppText';
import Avatar from '../../components/atoms/Avatar/Avatar';
import Touchable from '../../components/atoms/Touchable/Touchable';
import SectionHeader from '../../components/molecules/SectionHeader/SectionHeader';
import { useTranslation } from '../../i18n';
import { selectRecentShopIds } from '../../store/selectors';
import { useNotebookStore } from '../../store/StoreContext';
import { useShopPressProps } from './ShopMenuProvider';
import { useStyles } from './styles';
import { useShopSummary } from './useShopSummary';

const TILE_WIDTH = 74;

const RecentShop = memo(function RecentShop({ shopId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getShopPressProps = useShopPressProps();
  const { shop, usualCount } = useShopSummary(shopId);
  if (!shop) return null;

  return (
    <Touchable
      label={t('home.recentShop', { name: shop.name })}
      style={[styles.recentShop, { width: TILE_WIDTH * Math.max(fontScale, 1) }]}
      {...getShopPressProps(shop, usualCount > 0)}
    >
      <Avatar shop={shop} size={56} />
      <AppText variant="caption" isCentered numberOfLines={1} style={styles.recentName}>
        {shop.name}
      </AppText>
    </Touchable>
  );
});

export default function RecentShops() {
  const styles = useStyles();
  const { t } = useTranslation();
  const shopIds = useNotebookStore(useShallow(selectRecentShopIds));
  if (shopIds.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('home.recentlyViewed')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.recentStrip}
        contentContainerStyle={styles.recentStripContent}
      >
        {shopIds.map((shopId) => (
          <RecentShop key={shopId} shopId={shopId} />
        ))}
      </ScrollView>
    </View>
  );
}
