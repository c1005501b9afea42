import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { formatCount } from '../../utils/countText';
import { formatResult } from '../../utils/timeText';
import { VERDICT_SAMPLE_SIZE } from './verdict';

const WORDING = {
  faster: { title: 'Getting faster', icon: 'trending-down', comparison: 'faster than' },
  slower: { title: 'Slower lately', icon: 'trending-up', comparison: 'slower than' },
  unchanged: {
    title: 'Holding steady',
    icon: 'trending-neutral',
    comparison: 'within the noise of',
  },
};

const VerdictCard = ({ verdict, solveCount }) => {
  if (!verdict) {
    const missingText = formatCount(2 * VERDICT_SAMPLE_SIZE - solveCount, 'more solve');
    return (
      <Card title="Are you improving?" icon="trending-neutral">
        <AppText testID="verdict">
          {`After ${missingText}, your last ${VERDICT_SAMPLE_SIZE} are compared with the ${VERDICT_SAMPLE_SIZE} before.`}
        </AppText>
      </Card>
    );
  }
  const { title, icon, comparison } = WORDING[verdict.direction];

  return (
    <Card title={title} icon={icon}>
      <AppText testID="verdict">
        {`Your last ${VERDICT_SAMPLE_SIZE} solves are ${comparison} the ${VERDICT_SAMPLE_SIZE} before.`}
      </AppText>
      <AppText variant="caption" tone="mutedInk">
        {`Median ${formatResult(verdict.earlierMedianMs)} then, ${formatResult(verdict.recentMedianMs)} now`}
      </AppText>
    </Card>
  );
};

export default VerdictCard;
