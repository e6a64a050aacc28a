import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import Button from '../../components/atoms/Button/Button';
import EmptyState from '../../components/molecules/EmptyState/EmptyState';
import SectionedList from '../../components/molecules/SectionedList/SectionedList';
import { ORDER_STATES } from '../../domain/notebook';
import { isQueryTooLong, MAX_QUERY_LENGTH } from '../../domain/search';
import { parseQuery } from '../../domain/searchText';
import { truncateText } from '../../domain/text';
import { useTranslation } from '../../i18n';
import { useAnnouncement } from '../../utils/accessibility';
import { useTheme } from '../../utils/theme';
import { useListContentStyle } from '../shared/useListContentStyle';
import OrderResultRow from './OrderResultRow';
import ShopRow from './ShopRow';
import { useStyles } from './styles';
import { useSearch } from './useSearch';

const MAX_QUOTED_QUERY_LENGTH = 40;

/** Shops keep the list's order; orders are grouped by state, usual first. */
function getResultSections(t, { shops, orders }, { pinnedIds, unpinnedIds }) {
  const matchingShopIds = new Set(shops.map((shop) => shop.id));
  const shopRows = [...pinnedIds, ...unpinnedIds].filter((shopId) => matchingShopIds.has(shopId));
  const orderRows = ORDER_STATES.flatMap((state) => orders.filter((order) => order.state === state));
  return [
    { key: 'shops', header: { title: t('search.shops') }, rows: shopRows },
    { key: 'orders', header: { title: t('search.orders') }, rows: orderRows },
  ].filter(({ rows }) => rows.length > 0);
}

function ResultList({ results, shopSections }) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const listRef = useRef(null);
  const sections = useMemo(() => getResultSections(t, results, shopSections), [t, results, shopSections]);
  const parsedQuery = useMemo(() => parseQuery(results.query), [results.query]);
  useAnnouncement(t('search.resultCount', { count: results.shops.length + results.orders.length }));

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [parsedQuery]);

  const renderRow = useCallback(
    (row) =>
      typeof row === 'string' ? (
        <ShopRow shopId={row} parsedQuery={parsedQuery} />
      ) : (
        <OrderResultRow order={row} parsedQuery={parsedQuery} />
      ),
    [parsedQuery],
  );

  return (
    <SectionedList
      ref={listRef}
      sections={sections}
      renderRow={renderRow}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function NoResults({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTooLong = isQueryTooLong(query);
  const title = isTooLong
    ? t('search.tooLong')
    : t('search.nothingFound', { query: truncateText(query, MAX_QUOTED_QUERY_LENGTH) });
  useAnnouncement(title);

  return (
    <EmptyState
      icon="search-outline"
      title={title}
      message={isTooLong ? t('search.tooLongHint', { limit: MAX_QUERY_LENGTH }) : t('search.nothingFoundHint')}
    >
      {!isTooLong && (
        <Button
          isStandalone
          icon="add"
          label={t('search.addAsShop')}
          onPress={() => navigation.navigate('ShopForm', { name: query })}
        />
      )}
    </EmptyState>
  );
}

export default function SearchResults({ query, sections }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const results = useSearch(query);

  if (!results) {
    return <ActivityIndicator aria-label={t('search.searching')} color={colors.primary} style={styles.searching} />;
  }
  if (results.shops.length + results.orders.length === 0) return <NoResults query={results.query} />;
  return <ResultList results={results} shopSections={sections} />;
}
