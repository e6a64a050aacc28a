import { createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  section: { paddingBottom: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  figure: { flexGrow: 1, minWidth: '20%', alignItems: 'center', paddingVertical: spacing.sm, paddingHorizontal: 2 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  privacyText: { flex: 1 },
  deleteAll: { marginTop: spacing.lg, marginBottom: spacing.xl },
}));
