import { StyleSheet, Text } from 'react-native';
import useColumnWidth from '../../hooks/useColumnWidth';
import { FONT_FAMILIES, MONO_ADVANCE, SPACING } from '../../utils/tokens';

/** "59.99" is the longest time under a minute, so the size stays constant until then. */
const MIN_CHARACTER_COUNT = 5;

/** A time as large as the column allows, up to `maxFontSize`. */
const TimerDigits = ({ text, color, maxFontSize = 160, testID }) => {
  const width = useColumnWidth() - 2 * SPACING.gutter;
  const characterCount = Math.max(text.length, MIN_CHARACTER_COUNT);
  const fontSize = Math.floor(Math.min(maxFontSize, width / (characterCount * MONO_ADVANCE)));

  return (
    <Text
      style={[styles.digits, { color, fontSize, lineHeight: Math.ceil(fontSize * 1.15) }]}
      allowFontScaling={false}
      testID={testID}
    >
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  digits: { alignSelf: 'stretch', fontFamily: FONT_FAMILIES.mono, textAlign: 'center' },
});

export default TimerDigits;
