import Animated, { FadeInDown } from 'react-native-reanimated';
import AppText from '../../atoms/AppText/AppText';
import Button from '../../atoms/Button/Button';
import { useStyles } from './styles';

const ENTERING = FadeInDown.duration(160);

/** A short message with one action. The parent positions it and decides how long it stays. */
export default function Toast({ message, actionLabel, onAction }) {
  const styles = useStyles();
  return (
    <Animated.View entering={ENTERING} style={styles.toast}>
      <AppText role="alert" color="onToast" style={styles.message}>
        {message}
      </AppText>
      <Button variant="plain" tone="toastAction" label={actionLabel} onPress={onAction} />
    </Animated.View>
  );
}
