import { createStyles, radius } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  round: { borderRadius: radius.pill },
}));
