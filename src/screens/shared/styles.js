import { column, createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  saveFailure: { ...column, paddingTop: spacing.md },
}));
