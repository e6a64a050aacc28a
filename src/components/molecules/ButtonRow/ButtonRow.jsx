import { Children } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

/** Buttons side by side, which stack when large text no longer fits. */
export default function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}
