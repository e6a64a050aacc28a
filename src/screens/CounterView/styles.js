import { column, createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  bar: { ...column, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  shopName: { flex: 1, paddingLeft: spacing.sm },
  order: { gap: spacing.md, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  photo: { width: '100%' },
  divider: { height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.border },
}));
