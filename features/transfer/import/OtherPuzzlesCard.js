import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { formatCount } from '../../../utils/countText';

const OtherPuzzlesCard = ({ sources }) => (
  <Card title="Left out: other puzzles">
    {sources.map(({ key, name, eventName, solves }) => (
      <AppText key={key} tone="mutedInk" numberOfLines={3}>
        {`${name} · ${eventName} · ${formatCount(solves.length, 'solve')}`}
      </AppText>
    ))}
  </Card>
);

export default OtherPuzzlesCard;
