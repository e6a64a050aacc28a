import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import AppText from '../../components/atoms/AppText/AppText';
import Badge from '../../components/atoms/Badge/Badge';
import Card from '../../components/atoms/Card/Card';
import HighlightedText from '../../components/atoms/HighlightedText/HighlightedText';
import Icon from '../../components/atoms/Icon/Icon';
import PhotoImage from '../../components/atoms/PhotoImage/PhotoImage';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { findMatchExcerpt, joinSegments } from '../../domain/highlight';
import { useTranslation } from '../../i18n';
import { selectShop } from '../../store/selectors';
import { useNotebookStore } from '../../store/StoreContext';
import { joinLabel } from '../../utils/accessibility';
import { ORDER_STATE_STYLES } from '../../utils/theme';
import { useStyles } from './styles';

function OrderResultRow({ order, parsedQuery }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shopName = useNotebookStore((state) => selectShop(state, order.shopId)?.name);
  const contentSegments = findMatchExcerpt(order.content, parsedQuery) ?? [{ text: order.content }];
  const memoSegments = findMatchExcerpt(order.memo, parsedQuery);
  const stateLabel = t(`states.${order.state}`);

  function openOrder() {
    Keyboard.dismiss();
    navigation.navigate('ShopDetail', { shopId: order.shopId, orderId: order.id });
  }

  return (
    <Card testID="order-result" style={styles.card}>
      <Touchable
        isRow
        label={joinLabel(order.content, memoSegments && joinSegments(memoSegments), shopName, stateLabel)}
        style={styles.row}
        onPress={openOrder}
      >
        {order.photoId && <PhotoImage photoId={order.photoId} style={styles.resultThumbnail} />}
        <View style={styles.resultText}>
          <HighlightedText segments={contentSegments} variant="headline" numberOfLines={2} />
          {memoSegments && (
            <HighlightedText segments={memoSegments} variant="footnote" color="textSecondary" numberOfLines={2} />
          )}
          <View style={styles.resultFooter}>
            <View style={styles.resultShop}>
              <Icon name="storefront-outline" size={14} color="textSecondary" />
              <AppText variant="footnote" color="textSecondary" numberOfLines={1} style={styles.resultShopName}>
                {shopName}
              </AppText>
            </View>
            <Badge label={stateLabel} {...ORDER_STATE_STYLES[order.state]} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

export default memo(OrderResultRow);
