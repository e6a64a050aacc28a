import { column, createStyles, spacing } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  content: { ...column, flexGrow: 1, alignItems: 'center', paddingTop: spacing.xl },
  // The content sits above the centre, where an open keyboard leaves it visible.
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
  actions: { width: '100%', maxWidth: 400, gap: spacing.md, alignItems: 'center' },
  text: { width: '100%', maxWidth: 360, gap: spacing.sm, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
}));
