import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
}));
