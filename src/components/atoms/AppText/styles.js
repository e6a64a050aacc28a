import { createStyles, fonts, typography } from '../../../utils/theme';

export const useStyles = createStyles(() => ({
  ...typography,
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
}));
