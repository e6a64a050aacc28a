import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/atoms/Button/Button';
import IconButton from '../../components/atoms/IconButton/IconButton';
import EmptyState from '../../components/molecules/EmptyState/EmptyState';
import Header from '../../components/molecules/Header/Header';
import { useTranslation } from '../../i18n';
import { createShopSectionsSelector } from '../../store/selectors';
import { useNotebookStore } from '../../store/StoreContext';
import { useRestore } from '../shared/backup/useRestore';
import SaveFailureNotice from '../shared/SaveFailureNotice';
import AddShopButton from './AddShopButton';
import SearchField from './SearchField';
import SearchResults from './SearchResults';
import ShopList from './ShopList';
import ShopMenuProvider from './ShopMenuProvider';
import { useStyles } from './styles';

export default function HomeScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [selectShopSections] = useState(createShopSectionsSelector);
  const sections = useNotebookStore(selectShopSections);
  const [query, setQuery] = useState('');
  const { startRestore, restoreDialog } = useRestore();
  const hasShops = sections.pinnedIds.length + sections.unpinnedIds.length > 0;
  const openShopForm = () => navigation.navigate('ShopForm');

  return (
    <ShopMenuProvider>
      <Header
        title={t('appName')}
        trailing={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      >
        <SearchField onQueryChange={setQuery} />
      </Header>
      <SaveFailureNotice />
      <View style={styles.body}>
        {/* The list stays mounted under the results, so that it keeps its scroll position. */}
        <View aria-hidden={query !== ''} style={styles.body}>
          {hasShops ? (
            <>
              <ShopList sections={sections} />
              <AddShopButton onPress={openShopForm} />
            </>
          ) : (
            <EmptyState icon="restaurant-outline" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
              <Button isStandalone icon="add" label={t('home.addShop')} onPress={openShopForm} />
              <Button variant="plain" label={t('backup.restore')} onPress={startRestore} />
            </EmptyState>
          )}
        </View>
        {query !== '' && (
          <View style={styles.results}>
            <SearchResults query={query} sections={sections} />
          </View>
        )}
      </View>
      {restoreDialog}
    </ShopMenuProvider>
  );
}
