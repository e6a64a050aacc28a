import Ionicons from '@expo/vector-icons/Ionicons';
import Octicons from '@expo/vector-icons/Octicons';
import { useTheme } from '../../../utils/theme';

export const ICON_FONTS = { ...Ionicons.font, ...Octicons.font };

// The Ionicons pin is too thin to read as a thumbtack.
const OCTICON_NAMES = ['pin', 'pin-slash'];

/** A decorative icon; the control around it carries the label. `color` is a colour token. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  const IconSet = OCTICON_NAMES.includes(name) ? Octicons : Ionicons;
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
}
