import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { sumBy } from '../../../utils/arrays';
import { formatCount, formatInteger } from '../../../utils/countText';
import { SPACING } from '../../../utils/tokens';
import CheckboxRow from './CheckboxRow';

/** The totals of the plan, the format's notices and the line of doubtful solves. */
const ImportOverview = ({ importFile, plan, includesDoubtful, onChangeDoubtful }) => {
  const newCount = sumBy(importFile.sources, (source) => source.solves.length);
  const totals = [
    `${formatInteger(plan.solveCount)} to add`,
    plan.duplicateCount > 0 && `${formatInteger(plan.duplicateCount)} already here`,
    newCount > plan.solveCount && `${formatInteger(newCount - plan.solveCount)} left out`,
  ];

  return (
    <Card
      title={`${formatCount(newCount + plan.duplicateCount, 'solve')} found`}
      icon="file-search-outline"
      style={styles.card}
    >
      <AppText testID="import-totals">{totals.filter(Boolean).join(' · ')}</AppText>
      {importFile.notices.map((notice) => (
        <AppText key={notice} tone="accent">
          {notice}
        </AppText>
      ))}
      {plan.doubtfulCount > 0 && (
        <CheckboxRow
          label={`Include ${formatCount(plan.doubtfulCount, 'doubtful solve')}`}
          description="Under 0.3 s, or with another puzzle’s scramble"
          isChecked={includesDoubtful}
          onChange={onChangeDoubtful}
          testID="import-doubtful"
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gutter },
});

export default ImportOverview;
