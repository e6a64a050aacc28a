import { useCallback, useMemo, useRef, useState } from 'react';
import AppText from '../../components/atoms/AppText/AppText';
import SectionedList, { flattenSections } from '../../components/molecules/SectionedList/SectionedList';
import { useTranslation } from '../../i18n';
import { getOrderSections } from '../shared/getOrderSections';
import OrderRow from './OrderRow';
import { useStyles } from './styles';

// Where the highlighted order ends up, as a fraction of the list's height.
const HIGHLIGHT_VIEW_POSITION = 0.3;

export default function OrderList({ orders, highlightedOrderId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const listRef = useRef(null);
  // At most one row is being swiped or is open.
  const [swipedOrderId, setSwipedOrderId] = useState(null);
  const sections = useMemo(() => getOrderSections(t, orders), [t, orders]);

  const renderRow = useCallback(
    (order) => (
      <OrderRow
        order={order}
        isHighlighted={order.id === highlightedOrderId}
        isSwiped={order.id === swipedOrderId}
        setSwipedOrderId={setSwipedOrderId}
      />
    ),
    [highlightedOrderId, swipedOrderId],
  );

  function scrollToHighlightedOrder() {
    const index = flattenSections(sections).findIndex((item) => item.id === highlightedOrderId);
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: HIGHLIGHT_VIEW_POSITION, animated: false });
  }

  return (
    <SectionedList
      ref={listRef}
      sections={sections}
      renderRow={renderRow}
      isAnimated
      contentContainerStyle={styles.list}
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
          {t('shop.swipeHint')}
        </AppText>
      }
      onLoad={scrollToHighlightedOrder}
      onScrollBeginDrag={() => setSwipedOrderId(null)}
    />
  );
}
