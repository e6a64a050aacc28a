import { column, createStyles, spacing } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  content: { ...column, paddingVertical: spacing.md },
}));
