import { createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  hint: { paddingTop: spacing.md, paddingHorizontal: 2 },
  row: { flexDirection: 'row', marginBottom: spacing.sm },
  content: { flex: 1, alignSelf: 'center', marginVertical: spacing.lg, marginLeft: spacing.lg },
}));
