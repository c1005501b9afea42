import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SwitchRow from '../../components/SwitchRow';
import { useLogbook, useSnapshot } from '../../contexts/LogbookContext';
import { patchSession } from '../../logbook/sessionEdits';
import { listPuzzleSessions } from '../../logbook/snapshot';
import { countSolves } from '../../logbook/solveBlocks';
import { formatCount } from '../../utils/countText';

const AllTimeSessionsCard = () => {
  const { applyEdit } = useLogbook();
  const snapshot = useSnapshot();

  return (
    <Card title="Count in all-time figures" icon="filter-outline">
      <AppText tone="mutedInk">Switch off drills, so that they never become your best.</AppText>
      {listPuzzleSessions(snapshot, snapshot.settings.activePuzzle).map((session) => (
        <SwitchRow
          key={session.id}
          label={session.name}
          description={formatCount(countSolves(session.solveBlocks), 'solve')}
          value={!session.excludedFromAllTime}
          onValueChange={(isIncluded) =>
            applyEdit(patchSession, session.id, { excludedFromAllTime: !isIncluded })
          }
          testID="all-time-switch"
        />
      ))}
    </Card>
  );
};

export default AllTimeSessionsCard;
