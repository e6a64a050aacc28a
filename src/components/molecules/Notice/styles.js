import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  notice: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderRadius: radius.md },
  summary: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
}));
