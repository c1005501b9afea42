import SegmentedControl from '../../components/SegmentedControl';
import { useLogbook, useSetting } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import useColumnWidth from '../../hooks/useColumnWidth';
import { createIdentity } from '../../logbook/identity';
import { selectPuzzle } from '../../logbook/sessionEdits';
import { PUZZLES } from '../../puzzles/puzzleTable';
import { SPACING, TOUCH_TARGET } from '../../utils/tokens';

const OPTIONS = PUZZLES.map(({ id, label }) => ({ value: id, label, testID: `puzzle-${id}` }));
const MIN_WIDTH = OPTIONS.length * TOUCH_TARGET + SPACING.tight;

const PuzzleSelector = () => {
  const { applyEdit } = useLogbook();
  const { createId } = useServices();
  // On the narrowest phones, seven touch targets need part of the page's margins.
  const marginHorizontal = Math.min(0, (useColumnWidth() - MIN_WIDTH) / 2);

  return (
    <SegmentedControl
      label="Puzzle"
      options={OPTIONS}
      value={useSetting('activePuzzle')}
      onChange={(puzzleId) => applyEdit(selectPuzzle, puzzleId, createIdentity(createId))}
      style={{ marginHorizontal }}
    />
  );
};

export default PuzzleSelector;
