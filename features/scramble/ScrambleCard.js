import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Spinner from '../../components/Spinner';
import { useSetting } from '../../contexts/LogbookContext';
import { getPuzzle } from '../../puzzles/puzzleTable';
import { COMPACT_FONT_SCALE } from '../../utils/tokens';
import { useScramble } from './ScrambleContext';
import { CAPTION_HEIGHT, SCRAMBLE_PADDING, fitScrambleText, getLineHeight } from './scrambleLayout';
import ScrambleText from './ScrambleText';

const ScrambleCard = ({ layout }) => {
  const { text, isRetry } = useScramble();
  const { orientation } = getPuzzle(useSetting('activePuzzle'));
  const { fontSize, maxWidth, isOverflowing } = fitScrambleText(layout, text ?? '');
  const captions = [isRetry && 'Retry', orientation, isOverflowing && 'Scroll for more'];

  return (
    <Card style={[styles.card, { height: layout.height }]}>
      {text === null ? (
        <Spinner label="Drawing a scramble…" />
      ) : (
        // The key returns a new scramble to its first move.
        <ScrollView
          key={text}
          contentContainerStyle={styles.content}
          persistentScrollbar
          alwaysBounceVertical={false}
          tabIndex={isOverflowing ? 0 : undefined}
        >
          <ScrambleText
            text={text}
            style={[styles.text, { fontSize, maxWidth, lineHeight: getLineHeight(fontSize) }]}
            testID="scramble"
          />
        </ScrollView>
      )}
      <AppText
        variant="caption"
        tone={isRetry || isOverflowing ? 'accent' : 'mutedInk'}
        style={styles.caption}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {captions.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, padding: 0, paddingTop: SCRAMBLE_PADDING },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCRAMBLE_PADDING },
  text: { alignSelf: 'center', textAlign: 'center' },
  caption: { minHeight: CAPTION_HEIGHT, paddingTop: 2, textAlign: 'center' },
});

export default ScrambleCard;
