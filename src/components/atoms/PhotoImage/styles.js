import { createStyles, radius } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.textSecondaryTint,
  },
}));
