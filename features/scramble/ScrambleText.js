import { View } from 'react-native';
import AppText from '../../components/AppText';
import { describeMovesForSpeech } from '../../puzzles/notation';

/** A scramble in notation, which a screen reader speaks as "R prime, U 2". */
const ScrambleText = ({ text, ...textProps }) => (
  <View accessible role="img" aria-label={`Scramble: ${describeMovesForSpeech(text)}`}>
    <AppText variant="mono" textBreakStrategy="simple" {...textProps}>
      {text}
    </AppText>
  </View>
);

export default ScrambleText;
