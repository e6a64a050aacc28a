import { createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg, pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  stripe: { height: 6 },
  content: { gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  icon: { alignItems: 'center', paddingBottom: spacing.xs },
  buttons: { padding: spacing.lg },
}));
