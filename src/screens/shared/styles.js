import { column, createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  // At the largest text sizes the notice scrolls instead of filling the screen.
  saveFailure: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  saveFailureContent: { ...column, paddingTop: spacing.md },
}));
