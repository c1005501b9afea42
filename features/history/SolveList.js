import { useCallback, useMemo } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useDialog } from '../../components/modals/DialogProvider';
import { pageStyles } from '../../components/Page';
import SolveDialog from './SolveDialog';
import SolveRow, { getRowPitch } from './SolveRow';
import { sortSolves } from './sortSolves';

const getSolveId = (solve) => solve.id;

/** `onRetry` must be memoized, or every row renders again. */
const SolveList = ({ solveBlocks, historySort, onRetry }) => {
  const { showDialog } = useDialog();
  const { height, fontScale } = useWindowDimensions();
  const solves = useMemo(() => sortSolves(solveBlocks, historySort), [solveBlocks, historySort]);
  const rowPitch = getRowPitch(fontScale);

  const openSolve = useCallback(
    (solve) => showDialog(<SolveDialog selectedSolve={solve} onRetry={onRetry} />),
    [showDialog, onRetry],
  );

  return (
    <FlatList
      // The key returns the list to its top when the order changes.
      key={historySort}
      data={solves}
      keyExtractor={getSolveId}
      renderItem={({ item }) => <SolveRow solve={item} fontScale={fontScale} onPress={openSolve} />}
      getItemLayout={(_, index) => ({ length: rowPitch, offset: rowPitch * index, index })}
      initialNumToRender={Math.ceil(height / rowPitch)}
      windowSize={7}
      contentContainerStyle={pageStyles.column}
      testID="solve-list"
    />
  );
};

export default SolveList;
