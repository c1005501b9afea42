import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Spinner from '../../components/Spinner';
import useColumnWidth from '../../hooks/useColumnWidth';
import { computeStickers } from '../../puzzles/stickerModel';
import { useScramble } from '../scramble/ScrambleContext';
import ScrambleText from '../scramble/ScrambleText';
import CubeNet from './CubeNet';

const NET_HEIGHT_SHARE = 0.65;

const ScramblePreview = ({ puzzle }) => {
  const { text } = useScramble();
  const width = useColumnWidth();
  const { height } = useWindowDimensions();

  if (text === null) {
    return <Spinner label="Drawing a scramble…" />;
  }
  const stickers = computeStickers(puzzle.id, text);

  return (
    <>
      <Card>
        <ScrambleText
          text={text}
          style={[styles.centered, styles.scramble]}
          testID="preview-scramble"
        />
        <AppText variant="caption" tone="mutedInk" style={styles.centered}>
          {`Hold the cube ${puzzle.orientation.toLowerCase()}`}
        </AppText>
      </Card>
      {stickers ? (
        <CubeNet
          stickers={stickers}
          size={puzzle.size}
          maxWidth={width}
          maxHeight={height * NET_HEIGHT_SHARE}
        />
      ) : (
        <EmptyState
          icon="cube-off-outline"
          title="This scramble cannot be previewed"
          message={`It has moves that are not standard ${puzzle.name} notation. You can still time it.`}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  scramble: { fontSize: 17, lineHeight: 24 },
});

export default ScramblePreview;
