import { View } from 'react-native';
import { useStyles } from './styles';

export default function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}
