import { Text } from 'react-native';
import AppText from '../AppText/AppText';
import { useStyles } from './styles';

/** AppText for `segments`: { text, isMatch }[]. */
export default function HighlightedText({ segments, ...textProps }) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
