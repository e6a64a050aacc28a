import { column, createStyles, spacing } from '../../../utils/theme';

const CANCEL_WIDTH = 84;

export const useStyles = createStyles(() => ({
  // Equal widths on both sides centre the title. Large text leaves no room for the spacer.
  cancel: { minWidth: CANCEL_WIDTH, justifyContent: 'flex-start', paddingHorizontal: spacing.xs },
  titleSpacer: { width: CANCEL_WIDTH },
  scroll: { flex: 1 },
  fields: { ...column, gap: spacing.lg, paddingVertical: spacing.lg },
  photoRow: { flexDirection: 'row', alignItems: 'center' },
  photoPreview: { padding: spacing.md, paddingRight: 0 },
  photoThumbnail: { width: 64, height: 64 },
  photoReplace: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', padding: spacing.md },
  photoRemove: { paddingRight: spacing.sm },
  photoBusy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg + spacing.xs },
  photoBusyText: { flex: 1 },
}));
