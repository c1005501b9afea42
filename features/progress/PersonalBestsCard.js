import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceDialog from '../../components/modals/ChoiceDialog';
import { useDialog } from '../../components/modals/DialogProvider';
import useTaskResult from '../../hooks/useTaskResult';
import { METRICS, getMetric } from '../../logbook/statistics/metrics';
import { listSuccessiveBests } from '../../logbook/statistics/personalBests';
import { formatDate } from '../../utils/dateText';
import { formatDuration } from '../../utils/timeText';
import SolveBadges from '../solves/SolveBadges';

const PAGE_SIZE = 10;
const METRIC_OPTIONS = METRICS.map(({ id }) => ({ value: id, label: id }));

/** Each result that was a best when it was set, newest first. */
const PersonalBestsCard = ({ sessions }) => {
  const { showDialog } = useDialog();
  const [metricId, setMetricId] = useState('single');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const { result: bests = [], isStale } = useTaskResult(
    useCallback(() => listSuccessiveBests(sessions, getMetric(metricId)), [sessions, metricId]),
  );

  const promptMetric = () =>
    showDialog(
      <ChoiceDialog
        title="Show bests for"
        options={METRIC_OPTIONS}
        value={metricId}
        onChoose={setMetricId}
      />,
    );

  return (
    <Card title="Personal bests" icon="medal-outline">
      <Button
        label={metricId}
        icon="chevron-down"
        aria-label={`Show bests for: ${metricId}`}
        onPress={promptMetric}
        testID="choose-best-metric"
      />
      {bests.length === 0 && !isStale && (
        <AppText tone="mutedInk">{`No finished ${metricId} yet.`}</AppText>
      )}
      {bests
        .slice(-rowLimit)
        .reverse()
        .map(({ solve, resultMs }, index) => (
          <View key={solve.id} style={styles.row} accessible testID="personal-best">
            <AppText variant="time" tone={index === 0 ? 'positive' : 'ink'} style={styles.time}>
              {formatDuration(resultMs)}
            </AppText>
            {metricId === 'single' && <SolveBadges solve={solve} />}
            <AppText tone="mutedInk" style={styles.date}>
              {formatDate(solve.createdAt)}
            </AppText>
          </View>
        ))}
      {bests.length > rowLimit && (
        <Button label="Show earlier bests" onPress={() => setRowLimit(rowLimit * 2)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  time: { fontSize: 17 },
  date: { flexGrow: 1, textAlign: 'right' },
});

export default PersonalBestsCard;
