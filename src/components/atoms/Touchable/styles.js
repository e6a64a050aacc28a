import { createStyles, TOUCH_TARGET } from '../../../utils/theme';

export const useStyles = createStyles((colors) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  faded: { opacity: 0.65 },
  tinted: { backgroundColor: colors.primaryTint },
}));
