import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useActiveSession } from '../../contexts/LogbookContext';
import useColumnWidth from '../../hooks/useColumnWidth';
import { summarizeSolves } from '../../logbook/statistics/summary';
import { sumBy } from '../../utils/arrays';
import { formatResult, formatResultForSpeech } from '../../utils/timeText';
import { COMPACT_FONT_SCALE, MONO_ADVANCE, SPACING } from '../../utils/tokens';

const MAX_FONT_SIZE = 17;
/** A tile is at least as wide as its label, which takes about this many value characters. */
const MIN_TILE_CHARACTERS = 4;
const TILE_GAP_CHARACTERS = 1.5;

const createCountTile = (label, count, testID) => ({
  label,
  text: String(count),
  spokenText: count,
  testID,
});

const createTimeTile = (label, timeMs, testID) => ({
  label,
  text: formatResult(timeMs),
  spokenText: formatResultForSpeech(timeMs),
  testID,
});

const StatsStrip = () => {
  const summary = summarizeSolves(useActiveSession().solveBlocks);
  const width = useColumnWidth() - 2 * SPACING.tight;
  const tiles = [
    createCountTile('Solves', summary.count, 'stat-count'),
    createCountTile('DNFs', summary.dnfCount, 'stat-dnf'),
    createTimeTile('Average', summary.meanMs, 'stat-average'),
    createTimeTile('Best', summary.bestMs, 'stat-best'),
    createTimeTile('Worst', summary.worstMs, 'stat-worst'),
  ];
  const characterCount = sumBy(
    tiles,
    ({ text }) => Math.max(text.length, MIN_TILE_CHARACTERS) + TILE_GAP_CHARACTERS,
  );
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(width / (characterCount * MONO_ADVANCE)));

  return (
    <Card style={styles.strip}>
      {tiles.map(({ label, text, spokenText, testID }) => (
        <View
          key={label}
          style={styles.tile}
          accessible
          role="group"
          aria-label={`${label}: ${spokenText}`}
        >
          <AppText variant="caption" tone="mutedInk" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </AppText>
          <AppText variant="mono" style={{ fontSize }} allowFontScaling={false} testID={testID}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, padding: SPACING.tight },
  tile: { flexGrow: 1, alignItems: 'center' },
});

export default StatsStrip;
