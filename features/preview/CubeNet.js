import { StyleSheet, View } from 'react-native';
import { CUBE_FACES } from '../../puzzles/notation';
import { splitIntoChunks } from '../../utils/arrays';
import { CUBE_COLORS, CUBE_PLASTIC_COLOR } from '../../utils/tokens';

const NET_COLUMNS = 4;
const NET_ROWS = 3;
const NET_CELLS = {
  U: { name: 'Up', column: 1, row: 0 },
  L: { name: 'Left', column: 0, row: 1 },
  F: { name: 'Front', column: 1, row: 1 },
  R: { name: 'Right', column: 2, row: 1 },
  B: { name: 'Back', column: 3, row: 1 },
  D: { name: 'Down', column: 1, row: 2 },
};
const FACE_GAP = 2;
const STICKER_GAP = 2;

const NetFace = ({ face, stickers, size, faceWidth }) => {
  const { name, column, row } = NET_CELLS[face];
  const pitch = faceWidth + FACE_GAP;
  const frame = { left: column * pitch, top: row * pitch, width: faceWidth, height: faceWidth };
  const colorNames = stickers.map((sticker) => CUBE_COLORS[sticker].name);

  return (
    <View
      style={[styles.face, frame]}
      accessible
      role="img"
      aria-label={`${name} face: ${colorNames.join(', ')}`}
    >
      {splitIntoChunks(stickers, size).map((rowStickers, rowIndex) => (
        <View key={rowIndex} style={styles.stickerRow}>
          {rowStickers.map((sticker, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.sticker, { backgroundColor: CUBE_COLORS[sticker].color }]}
              testID={`sticker-${face}-${rowIndex * size + columnIndex}`}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

/** The flat net of a cube of `size` layers, as large as fits in `maxWidth` by `maxHeight`. */
const CubeNet = ({ stickers, size, maxWidth, maxHeight }) => {
  const pitch = Math.floor(Math.min(maxWidth / NET_COLUMNS, maxHeight / NET_ROWS));
  const bounds = { width: NET_COLUMNS * pitch - FACE_GAP, height: NET_ROWS * pitch - FACE_GAP };

  return (
    <View style={[styles.net, bounds]}>
      {splitIntoChunks(stickers, size * size).map((faceStickers, faceIndex) => (
        <NetFace
          key={faceIndex}
          face={CUBE_FACES[faceIndex]}
          stickers={faceStickers}
          size={size}
          faceWidth={pitch - FACE_GAP}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  net: { alignSelf: 'center', marginVertical: 'auto' },
  face: {
    position: 'absolute',
    gap: STICKER_GAP,
    padding: STICKER_GAP,
    borderRadius: 5,
    backgroundColor: CUBE_PLASTIC_COLOR,
  },
  stickerRow: { flex: 1, flexDirection: 'row', gap: STICKER_GAP },
  sticker: { flex: 1, borderRadius: 3 },
});

export default CubeNet;
