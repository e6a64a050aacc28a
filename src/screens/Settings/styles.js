import { createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  section: { paddingBottom: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  figurePair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center', padding: spacing.sm },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  privacyText: { flex: 1 },
  deleteAll: { marginTop: spacing.lg, marginBottom: spacing.xl },
}));
