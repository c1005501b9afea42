import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import useColumnWidth from '../../hooks/useColumnWidth';
import useTaskResult from '../../hooks/useTaskResult';
import { findTargetMs, getCurrentAverage } from '../../logbook/statistics/averages';
import { getMetric } from '../../logbook/statistics/metrics';
import { getPuzzle } from '../../puzzles/puzzleTable';
import { formatDuration, formatResult, formatResultForSpeech } from '../../utils/timeText';
import { COMPACT_FONT_SCALE, SPACING } from '../../utils/tokens';

/** Below this width, two averages with minutes fit on one line only in smaller type. */
const COMPACT_WIDTH = 340;

const describeTarget = (targetMs, metric) =>
  targetMs === Infinity
    ? `Any result sets a best ${metric.id}`
    : `${formatDuration(targetMs)} sets a best ${metric.id}`;

const AverageFigure = ({ session, metric }) => {
  const resultMs = getCurrentAverage(session, metric)?.resultMs ?? null;
  const text = formatResult(resultMs);
  const isCompact = useColumnWidth() < COMPACT_WIDTH && text.includes(':');

  return (
    <View
      style={styles.figure}
      accessible
      role="group"
      aria-label={`${metric.spokenName}: ${formatResultForSpeech(resultMs)}`}
    >
      <AppText variant="caption" tone="mutedInk" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {metric.id}
      </AppText>
      <AppText
        variant={isCompact ? 'monoCaption' : 'mono'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID={`timer-${metric.id}`}
      >
        {text}
      </AppText>
    </View>
  );
};

/** The session's two current averages, and the time that would set a best with the next solve. */
const CurrentAverages = ({ session }) => {
  const metric = getMetric(getPuzzle(session.puzzleId).competitionAverageId);
  const { result: targetMs, isStale } = useTaskResult(
    useCallback(() => findTargetMs(session, metric), [session, metric]),
  );

  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        <AverageFigure session={session} metric={metric} />
        <AverageFigure session={session} metric={getMetric('ao12')} />
      </View>
      {!isStale && targetMs !== null && (
        <AppText
          variant="caption"
          tone="mutedInk"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          testID="target-time"
        >
          {describeTarget(targetMs, metric)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.row,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tight },
});

export default CurrentAverages;
