import { createStyles } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  handle: { width: 52, alignItems: 'center', justifyContent: 'center' },
}));
