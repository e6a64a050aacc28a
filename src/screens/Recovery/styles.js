import { createStyles, spacing } from '../../utils/theme';

export const useStyles = createStyles(() => ({
  actions: { alignSelf: 'stretch', gap: spacing.lg },
}));
