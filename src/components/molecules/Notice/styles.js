import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  summary: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
  text: { flex: 1, gap: 2 },
}));
