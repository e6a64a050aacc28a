import { createStyles, radius } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 40, height: 40, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
}));
