import { createStyles, fonts, radius, spacing, TOUCH_TARGET, typography } from '../../../utils/theme';

function createRing(color) {
  return { borderColor: color, outlineColor: color, outlineStyle: 'solid', outlineWidth: 1 };
}

export const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs + 2 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.headline.fontSize,
  },
  multiline: { maxHeight: 200, lineHeight: typography.headline.lineHeight, textAlignVertical: 'top' },
  focused: createRing(colors.primary),
  invalid: createRing(colors.danger),
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
}));
