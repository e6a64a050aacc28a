import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ButtonRow from '../ButtonRow/ButtonRow';
import { useStyles } from './styles';

/** A screen's primary buttons, within reach of a thumb. */
export default function BottomBar({ children, onLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]} onLayout={onLayout}>
      <View style={styles.content}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}
