import { useCallback } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import { useActiveSession, useSetting } from '../contexts/LogbookContext';
import SolveList from '../features/history/SolveList';
import SortControl from '../features/history/SortControl';
import TypeTimeButton from '../features/history/TypeTimeButton';
import { formatSessionTitle } from '../logbook/session';

const HistoryScreen = ({ navigation }) => {
  const session = useActiveSession();
  const historySort = useSetting('historySort');
  const openTimer = useCallback(() => navigation.popTo('Timer'), [navigation]);
  const isEmpty = session.solveBlocks.length === 0;

  return (
    <Page
      title="History"
      subtitle={formatSessionTitle(session)}
      action={<TypeTimeButton />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState icon="timer-outline" title="No solves yet — start the timer">
          <Button label="Go to the timer" onPress={openTimer} />
        </EmptyState>
      ) : (
        <>
          <SortControl historySort={historySort} />
          <SolveList
            solveBlocks={session.solveBlocks}
            historySort={historySort}
            onRetry={openTimer}
          />
        </>
      )}
    </Page>
  );
};

export default HistoryScreen;
