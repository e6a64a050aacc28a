import { ORDER_STATES } from '../../domain/notebook';
import { getSectionOrders } from '../../domain/orders';
import { ORDER_STATE_STYLES } from '../../utils/theme';

/** One shop's orders as SectionedList sections, one for each state. */
export function getOrderSections(t, shopOrders) {
  return ORDER_STATES.map((state) => ({
    key: state,
    header: { title: t(`states.${state}`), ...ORDER_STATE_STYLES[state] },
    rows: getSectionOrders(shopOrders, state),
  }));
}
