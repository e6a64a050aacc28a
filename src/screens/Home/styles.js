import { StyleSheet } from 'react-native';
import { column, createStyles, fonts, radius, spacing, TOUCH_TARGET, typography } from '../../utils/theme';

const ADD_BUTTON_SIZE = 60;

/** Lets the last row scroll clear of the add button. */
export const LIST_BOTTOM_PADDING = ADD_BUTTON_SIZE + spacing.lg * 2;

export const useStyles = createStyles((colors) => ({
  body: { flex: 1 },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  searching: { paddingTop: spacing.xl * 2 },

  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  searchClear: { alignItems: 'center', justifyContent: 'center' },

  // The strip scrolls under the column's padding, to the edges of the screen.
  recentStrip: { marginHorizontal: -spacing.lg },
  recentStripContent: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  recentShop: { alignItems: 'center', gap: spacing.xs },
  recentName: { alignSelf: 'stretch' },
  sortControl: { paddingTop: spacing.md },

  card: { flexDirection: 'row', marginBottom: spacing.sm },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rowBesideHandle: { paddingRight: 0 },
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  rowText: { flexGrow: 1, flexShrink: 1, gap: 2 },
  resultThumbnail: { width: 48, height: 48 },
  resultText: { flex: 1, gap: 2 },
  resultFooter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  resultShop: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  resultShopName: { flex: 1 },

  addButtonArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  addButtonColumn: { ...column, alignItems: 'flex-end', pointerEvents: 'box-none' },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg + spacing.xs,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
}));
