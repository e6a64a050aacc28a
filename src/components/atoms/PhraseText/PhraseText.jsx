import { View } from 'react-native';
import AppText from '../AppText/AppText';
import { useStyles } from './styles';

const JAPANESE_CHARACTER = /[\u3041-\u9FFF]/;

/** Japanese text may wrap after any character. This prefers the spaces, so "味噌ラーメン 麺かため" keeps its words. */
export default function PhraseText({ text, testID, ...textProps }) {
  const styles = useStyles();
  const phrases = JAPANESE_CHARACTER.test(text) ? text.match(/\S+\s*/g) : [text];
  return (
    <View testID={testID} style={styles.phrases}>
      {phrases.map((phrase, index) => (
        <AppText key={index} style={styles.phrase} {...textProps}>
          {phrase}
        </AppText>
      ))}
    </View>
  );
}
