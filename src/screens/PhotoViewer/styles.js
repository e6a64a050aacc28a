import { createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.viewer, overflow: 'hidden' },
  fill: { flex: 1 },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.viewer },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  close: { position: 'absolute', right: spacing.md },
}));
