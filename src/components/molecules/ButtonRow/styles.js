import { createStyles, spacing } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, alignSelf: 'stretch' },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
}));
