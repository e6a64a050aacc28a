import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { useAnnouncement } from '../../../utils/accessibility';
import { spacing } from '../../../utils/theme';
import AppText from '../../atoms/AppText/AppText';
import Button from '../../atoms/Button/Button';
import MenuRow from '../MenuRow/MenuRow';
import Overlay from '../Overlay/Overlay';
import { useStyles } from './styles';

const ENTERING = SlideInDown.duration(200);

/**
 * A bottom menu, shown while mounted. Choosing an action calls onDismiss first. Falsy actions are skipped.
 *
 * @param {{ name: string, label: string, icon: string, tone?: string, onPress: () => void }[]} actions
 */
export default function ActionSheet({ title, actions, onDismiss }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Overlay onDismiss={onDismiss}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View
          role="menu"
          entering={ENTERING}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <ScrollView contentContainerStyle={styles.actions}>
            <AppText role="heading" variant="headline" isBold numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {actions.filter(Boolean).map(({ name, onPress, ...rowProps }) => (
              <MenuRow
                key={name}
                {...rowProps}
                onPress={() => {
                  onDismiss();
                  onPress();
                }}
              />
            ))}
          </ScrollView>
          <Button variant="tinted" label={t('common.cancel')} style={styles.cancel} onPress={onDismiss} />
        </Animated.View>
      </View>
    </Overlay>
  );
}
