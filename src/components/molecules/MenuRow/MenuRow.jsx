import { View } from 'react-native';
import AppText from '../../atoms/AppText/AppText';
import Icon from '../../atoms/Icon/Icon';
import IconTile from '../../atoms/IconTile/IconTile';
import Touchable from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** A row with a tinted icon tile, for menus and settings. A row with a `hint` also shows a chevron. */
export default function MenuRow({ icon, label, hint, tone = 'primary', hasDivider, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      isRow
      label={label}
      accessibilityHint={hint}
      style={[styles.row, hasDivider && styles.divider]}
      onPress={onPress}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText isBold color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {hint && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}
