import { createStyles } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  phrases: { flexDirection: 'row', flexWrap: 'wrap' },
  phrase: { maxWidth: '100%' },
}));
