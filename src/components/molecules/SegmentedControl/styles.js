import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.textSecondaryTint,
  },
  segment: { flexGrow: 1, minWidth: '30%', padding: spacing.xs },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
  selectedFace: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
