import { createStyles, radius } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: `0 1px 4px ${colors.shadow}`,
    overflow: 'hidden',
  },
}));
