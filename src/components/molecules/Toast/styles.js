import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
}));
