import { StyleSheet } from 'react-native';
import { createStyles } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  host: { flex: 1, backgroundColor: colors.background },
  screen: { flex: 1 },
  layer: StyleSheet.absoluteFill,
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
