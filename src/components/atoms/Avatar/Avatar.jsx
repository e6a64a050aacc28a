import { LinearGradient } from 'expo-linear-gradient';
import { getInitials } from '../../../domain/initials';
import { AVATAR_GRADIENTS, DIAGONAL_GRADIENT } from '../../../utils/theme';
import AppText from '../AppText/AppText';
import PhotoImage from '../PhotoImage/PhotoImage';
import { useStyles } from './styles';

function selectGradient(shopId) {
  const hash = Array.from(shopId).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_GRADIENTS[hash % AVATAR_GRADIENTS.length];
}

/** The shop's thumbnail, or its initials on a gradient chosen by its id. */
export default function Avatar({ shop, size = 48 }) {
  const styles = useStyles();
  const dimensions = { width: size, height: size };
  const initials = (
    <LinearGradient
      aria-hidden
      colors={selectGradient(shop.id)}
      {...DIAGONAL_GRADIENT}
      style={[styles.tile, dimensions]}
    >
      <AppText
        isBold
        color="onHeader"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.38), lineHeight: Math.round(size * 0.6) }}
      >
        {getInitials(shop.name)}
      </AppText>
    </LinearGradient>
  );
  return shop.photoId ? <PhotoImage photoId={shop.photoId} placeholder={initials} style={dimensions} /> : initials;
}
