import { createStyles, spacing } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1 },
}));
