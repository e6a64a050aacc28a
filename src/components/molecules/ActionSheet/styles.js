import { column, createStyles, radius, spacing } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...column,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  actions: { paddingHorizontal: spacing.xs },
  title: { marginTop: spacing.lg + spacing.xs, marginBottom: spacing.sm, marginHorizontal: spacing.md },
  cancel: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
}));
