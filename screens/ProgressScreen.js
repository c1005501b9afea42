import { useState } from 'react';
import Page from '../components/Page';
import SegmentedControl from '../components/SegmentedControl';
import { useActiveSession } from '../contexts/LogbookContext';
import ProgressCards from '../features/progress/ProgressCards';
import { formatSessionTitle } from '../logbook/session';
import { getPuzzle } from '../puzzles/puzzleTable';

const SCOPE_OPTIONS = [
  { value: 'session', label: 'This session', testID: 'scope-session' },
  { value: 'allTime', label: 'All sessions', testID: 'scope-all' },
];

const ProgressScreen = () => {
  const session = useActiveSession();
  const [scope, setScope] = useState('session');
  const subtitle =
    scope === 'session' ? formatSessionTitle(session) : getPuzzle(session.puzzleId).name;

  return (
    <Page title="Progress" subtitle={subtitle}>
      <SegmentedControl label="Show" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <ProgressCards scope={scope} />
    </Page>
  );
};

export default ProgressScreen;
