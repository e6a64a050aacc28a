import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DIAGONAL_GRADIENT, useTheme } from '../../../utils/theme';
import AppText from '../../atoms/AppText/AppText';
import { useStyles } from './styles';

/**
 * The gradient header: a bar of `leading`, `title` and `trailing`, with `children` below it.
 *
 * @param {boolean} isBelowStatusBar Omits the top safe area inset.
 */
export default function Header({ leading, title, trailing, isTitleCentered, isBelowStatusBar, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      {...DIAGONAL_GRADIENT}
      style={{ paddingTop: isBelowStatusBar ? 0 : insets.top }}
    >
      <View style={styles.content}>
        <View style={styles.bar}>
          {leading}
          <View style={[styles.title, !leading && styles.firstTitle]}>
            {title && (
              <AppText
                role="heading"
                variant={isTitleCentered ? 'headline' : 'title'}
                isCentered={isTitleCentered}
                color="onHeader"
                isBold
                numberOfLines={2}
              >
                {title}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </LinearGradient>
  );
}
