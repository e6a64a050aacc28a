import { column, createStyles, spacing, TOUCH_TARGET } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  content: { ...column, paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xs },
  // The negative margin aligns the icon tiles, which are narrower than their targets, with the column.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingLeft: 2 },
  firstTitle: { paddingLeft: spacing.xs },
}));
