import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../utils/theme';
import AppText from '../../atoms/AppText/AppText';
import IconTile from '../../atoms/IconTile/IconTile';
import { useStyles } from './styles';

/** Fills the screen's body with an icon, a message and the next steps in `children`. */
export default function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      <View style={styles.spaceAbove} />
      <IconTile icon={icon} tone={tone} size={104} isRound />
      <View style={styles.text}>
        <AppText role="heading" variant="title" isBold isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
      <View style={styles.spaceBelow} />
    </ScrollView>
  );
}
