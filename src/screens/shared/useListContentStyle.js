import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, spacing } from '../../utils/theme';

/** The content container of a list that reaches the bottom of the screen, clear of the home indicator. */
export function useListContentStyle(bottomPadding = spacing.xl) {
  const insets = useSafeAreaInsets();
  return { ...column, paddingTop: spacing.xs, paddingBottom: insets.bottom + bottomPadding };
}
