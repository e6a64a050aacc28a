import { column, createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  // With large text the notice scrolls, so that the orders stay visible.
  saveFailure: { flexGrow: 0, flexShrink: 0, maxHeight: '32%' },
  saveFailureContent: { ...column, paddingTop: spacing.md },
}));
