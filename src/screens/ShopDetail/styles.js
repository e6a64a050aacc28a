import { StyleSheet } from 'react-native';
import { column, createStyles, radius, spacing } from '../../utils/theme';

export const SWIPE_ACTION_WIDTH = 80;

export const useStyles = createStyles((colors) => ({
  body: { flex: 1 },

  summary: { flexDirection: 'row', gap: spacing.md },
  summaryScroll: { flex: 1, maxHeight: 220 },
  summaryText: { justifyContent: 'center' },
  memo: { flexDirection: 'row', gap: spacing.xs },
  memoText: { flexShrink: 1 },

  // The bottom padding lets the last row scroll clear of the toast.
  list: { ...column, paddingTop: spacing.xs, paddingBottom: 72 },
  hint: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },

  card: { marginBottom: spacing.sm },
  highlightedCard: { borderColor: colors.primary, borderWidth: 2 },
  row: { flexDirection: 'row', borderRadius: radius.md - 1, backgroundColor: colors.surface, overflow: 'hidden' },
  highlightedRow: { backgroundColor: colors.primaryTint },
  rowText: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowPhoto: { justifyContent: 'center', padding: spacing.md, paddingLeft: 0 },
  thumbnail: { width: 48, height: 48, borderRadius: radius.sm },
  usualThumbnail: { width: 64, height: 64 },
  cover: StyleSheet.absoluteFill,

  advance: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingLeft: spacing.lg,
  },
  swipeActions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  swipeAction: { width: SWIPE_ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },

  toastArea: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm, pointerEvents: 'box-none' },
  toastColumn: column,
}));
