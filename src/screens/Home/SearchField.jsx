import { useIsFocused } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import Icon from '../../components/atoms/Icon/Icon';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { useTranslation } from '../../i18n';
import { warmSearchCache } from '../../store/searchCache';
import { useGetState } from '../../store/StoreContext';
import { useIsLargeText } from '../../utils/accessibility';
import { useTheme } from '../../utils/theme';
import { useBackButton } from '../../utils/useBackButton';
import { useStyles } from './styles';

const DEBOUNCE_MS = 150;

/** Calls `onQueryChange` with the trimmed text after DEBOUNCE_MS of idle time, or at once when it is empty. */
export default function SearchField({ onQueryChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const getState = useGetState();
  const isScreenFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(false);
  const publishQuery = useMemo(() => debounce(onQueryChange, DEBOUNCE_MS), [onQueryChange]);
  useEffect(() => publishQuery.cancel, [publishQuery]);

  function updateText(text) {
    const query = text.trim();
    setHasText(text !== '');
    publishQuery(query);
    if (query === '') publishQuery.flush();
  }

  function clearText() {
    inputRef.current.clear();
    updateText('');
  }

  useBackButton(clearText, hasText && isScreenFocused);

  return (
    <View style={styles.searchField}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t(isLargeText ? 'search.shortPlaceholder' : 'search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        returnKeyType="search"
        numberOfLines={1}
        style={styles.searchInput}
        onFocus={() => warmSearchCache(getState().notebook)}
        onChangeText={updateText}
      />
      {hasText && (
        <Touchable label={t('search.clear')} style={styles.searchClear} onPress={clearText}>
          <Icon name="close-circle" size={20} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}
