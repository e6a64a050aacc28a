import { memo, useMemo, useRef } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import SectionedList from '../../components/molecules/SectionedList/SectionedList';
import SortableList from '../../components/molecules/SortableList/SortableList';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useListContentStyle } from '../shared/useListContentStyle';
import ShopListHeader from './ShopListHeader';
import ShopRow from './ShopRow';
import { LIST_BOTTOM_PADDING } from './styles';

function renderShopRow(shopId) {
  return <ShopRow shopId={shopId} />;
}

function renderDraggableShopRow(shopId) {
  return <ShopRow shopId={shopId} isDraggable />;
}

function ShopList({ sections: { pinnedIds, unpinnedIds } }) {
  const { t } = useTranslation();
  const { moveShop } = useActions();
  const sortMode = useNotebookStore((state) => state.notebook.prefs.sortMode);
  const contentStyle = useListContentStyle(LIST_BOTTOM_PADDING);
  const listRef = useRef(null);
  const scrollOffset = useSharedValue(0);
  const trackSortableScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const sections = useMemo(
    () =>
      [
        { key: 'pinned', header: { title: t('home.pinned'), icon: 'pin', tone: 'primary' }, rows: pinnedIds },
        { key: 'unpinned', header: { title: t('home.allShops') }, rows: unpinnedIds },
      ].filter(({ rows }) => rows.length > 0),
    [pinnedIds, unpinnedIds, t],
  );

  function compensateScrollOffset(addedHeight) {
    const offset = scrollOffset.get();
    if (offset > 0) listRef.current.scrollToOffset({ offset: offset + addedHeight, animated: false });
  }

  const listProps = {
    ref: listRef,
    sections,
    contentContainerStyle: contentStyle,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    ListHeaderComponent: <ShopListHeader sortMode={sortMode} onGrow={compensateScrollOffset} />,
  };

  return sortMode === 'manual' ? (
    <SortableList {...listProps} renderRow={renderDraggableShopRow} onMove={moveShop} onScroll={trackSortableScroll} />
  ) : (
    <SectionedList
      {...listProps}
      renderRow={renderShopRow}
      isAnimated
      layoutKey={sortMode}
      onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
    />
  );
}

export default memo(ShopList);
