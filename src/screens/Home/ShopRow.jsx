import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Avatar from '../../components/atoms/Avatar/Avatar';
import Badge from '../../components/atoms/Badge/Badge';
import Card from '../../components/atoms/Card/Card';
import HighlightedText from '../../components/atoms/HighlightedText/HighlightedText';
import Touchable from '../../components/atoms/Touchable/Touchable';
import DragHandle from '../../components/molecules/SortableList/DragHandle';
import { findMatchExcerpt, joinSegments } from '../../domain/highlight';
import { useTranslation } from '../../i18n';
import { joinLabel } from '../../utils/accessibility';
import { useShopPressProps } from './ShopMenuProvider';
import { useStyles } from './styles';
import { useShopSummary } from './useShopSummary';

// With less room than this at the default text size, the badge wraps below the text.
const MIN_TEXT_WIDTH = 110;

/** In search results, the subtitle is the matching line of the memo or, if the name does not match, the reading. */
function getRowSegments(shop, subtitle, parsedQuery) {
  const findExcerpt = (text) => (parsedQuery && text ? findMatchExcerpt(text, parsedQuery) : null);
  const nameExcerpt = findExcerpt(shop.name);
  return {
    name: nameExcerpt ?? [{ text: shop.name }],
    subtitle: findExcerpt(shop.memo) ?? (nameExcerpt ? null : findExcerpt(shop.reading)) ?? [{ text: subtitle }],
  };
}

/**
 * @param parsedQuery Set in search results, to highlight the match.
 * @param {boolean} isDraggable Set in Manual mode, to show the drag handle.
 */
function ShopRow({ shopId, parsedQuery, isDraggable }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getShopPressProps = useShopPressProps();
  const { shop, usualCount, firstUsual } = useShopSummary(shopId);
  if (!shop) return null;

  const segments = getRowSegments(shop, firstUsual ?? t('home.noUsual'), parsedQuery);
  const countLabel = t('home.usualCount', { count: usualCount });

  return (
    <Card testID="shop-row" style={styles.card}>
      <Touchable
        isRow
        label={joinLabel(shop.name, joinSegments(segments.subtitle), countLabel)}
        style={[styles.row, isDraggable && styles.rowBesideHandle]}
        {...getShopPressProps(shop, usualCount > 0)}
      >
        <Avatar shop={shop} />
        <View style={styles.rowContent}>
          <View style={[styles.rowText, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <HighlightedText testID="shop-name" segments={segments.name} variant="headline" isBold numberOfLines={2} />
            <HighlightedText
              segments={segments.subtitle}
              variant="footnote"
              color="textSecondary"
              numberOfLines={parsedQuery ? 2 : 1}
            />
          </View>
          <Badge label={countLabel} tone={usualCount > 0 ? 'primary' : 'textSecondary'} />
        </View>
      </Touchable>
      {isDraggable && <DragHandle name={shop.name} />}
    </Card>
  );
}

export default memo(ShopRow);
