import { useWindowDimensions, View } from 'react-native';
import { joinLabel, useAnnouncement } from '../../../utils/accessibility';
import { useTheme } from '../../../utils/theme';
import AppText from '../../atoms/AppText/AppText';
import Button from '../../atoms/Button/Button';
import Icon from '../../atoms/Icon/Icon';
import { useStyles } from './styles';

// With less room than this at the default text size, the action wraps onto its own line.
const MIN_SUMMARY_WIDTH = 185;

/** An inline warning or error with an optional action. The screen reader announces it. */
export default function Notice({ tone = 'warning', title, message, actionLabel, onAction }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(joinLabel(title, message));

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }]}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Icon name="alert-circle" color={tone} />
        <View accessible role="alert" style={styles.text}>
          <AppText isBold color={tone}>
            {title}
          </AppText>
          {message && <AppText variant="footnote">{message}</AppText>}
        </View>
      </View>
      {actionLabel && <Button tone={tone} label={actionLabel} style={styles.action} onPress={onAction} />}
    </View>
  );
}
