import { View } from 'react-native';
import AppText from '../../atoms/AppText/AppText';
import Icon from '../../atoms/Icon/Icon';
import Touchable from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** @param {{ value: string, label: string, icon?: string, tone?: string }[]} options */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              {option.icon && <Icon name={option.icon} size={14} color={isSelected ? option.tone : 'textSecondary'} />}
              <AppText variant="footnote" color={isSelected ? 'text' : 'textSecondary'} isBold={isSelected} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
