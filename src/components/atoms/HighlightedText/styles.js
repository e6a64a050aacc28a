import { createStyles } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  match: { color: colors.warning, backgroundColor: colors.warningTint },
}));
