import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    padding: spacing.sm,
    borderRadius: radius.md,
  },
  standalone: { minWidth: 200, maxWidth: '100%', paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
