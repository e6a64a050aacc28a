import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/atoms/AppText/AppText';
import Card from '../../components/atoms/Card/Card';
import PhotoImage from '../../components/atoms/PhotoImage/PhotoImage';
import PhraseText from '../../components/atoms/PhraseText/PhraseText';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { ORDER_STATES } from '../../domain/notebook';
import { getNextState } from '../../domain/orders';
import { getFirstLine } from '../../domain/text';
import { useTranslation } from '../../i18n';
import { useActions } from '../../store/StoreContext';
import { getActionProps, joinLabel } from '../../utils/accessibility';
import { useServices } from '../../utils/ServicesContext';
import { ORDER_STATE_STYLES } from '../../utils/theme';
import { useStyles } from './styles';
import SwipeRow from './SwipeRow';

/** One action for each other state, and Delete. `shortLabel` is the text under a swipe button's icon. */
function useOrderActions(order) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { changeOrderState, deleteOrder } = useActions();

  const stateActions = ORDER_STATES.filter((state) => state !== order.state).map((state) => ({
    name: state,
    label: t('order.moveTo', { state: t(`states.${state}`) }),
    shortLabel: t(`states.${state}`),
    ...ORDER_STATE_STYLES[state],
    onPress() {
      system.playImpactHaptic();
      changeOrderState(order.id, state);
    },
  }));
  const deleteAction = {
    name: 'delete',
    label: t('common.delete'),
    shortLabel: t('common.delete'),
    icon: 'trash',
    tone: 'danger',
    onPress() {
      system.playImpactHaptic();
      deleteOrder(order.id);
    },
  };
  return [...stateActions, deleteAction];
}

function OrderRow({ order, isHighlighted, isSwiped, setSwipedOrderId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useOrderActions(order);
  const { id: orderId, shopId, photoId } = order;
  const isUsual = order.state === 'usual';
  const memoLine = getFirstLine(order.memo);

  return (
    <Card testID="order-row" style={[styles.card, isHighlighted && styles.highlightedCard]}>
      <SwipeRow
        id={orderId}
        isSwiped={isSwiped}
        actions={actions}
        advanceAction={actions.find(({ name }) => name === getNextState(order.state))}
        setSwipedId={setSwipedOrderId}
      >
        <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
          <Touchable
            isRow
            label={joinLabel(order.content, memoLine, t(`states.${order.state}`))}
            accessibilityHint={t('order.edit')}
            aria-selected={isHighlighted}
            disabled={isSwiped}
            style={styles.rowText}
            onPress={() => navigation.navigate('OrderForm', { shopId, orderId })}
            {...getActionProps(actions)}
          >
            <PhraseText
              testID="order-content"
              text={order.content}
              variant={isUsual ? 'usualOrder' : 'headline'}
              isBold={isUsual}
            />
            {memoLine !== '' && (
              <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
                {memoLine}
              </AppText>
            )}
          </Touchable>
          {photoId && (
            <Touchable
              label={t('photo.view')}
              disabled={isSwiped}
              style={styles.rowPhoto}
              onPress={() => navigation.navigate('PhotoViewer', { photoId })}
            >
              <PhotoImage photoId={photoId} style={[styles.thumbnail, isUsual && styles.usualThumbnail]} />
            </Touchable>
          )}
        </View>
      </SwipeRow>
    </Card>
  );
}

export default memo(OrderRow);
