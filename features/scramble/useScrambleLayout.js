import { useWindowDimensions } from 'react-native';
import { useSetting } from '../../contexts/LogbookContext';
import useColumnWidth from '../../hooks/useColumnWidth';
import { getPuzzle } from '../../puzzles/puzzleTable';
import { computeScrambleLayout } from './scrambleLayout';

const useScrambleLayout = (maxHeight) => {
  const puzzle = getPuzzle(useSetting('activePuzzle'));
  const length = useSetting('lengths')[puzzle.id];
  const width = useColumnWidth();
  const { fontScale } = useWindowDimensions();
  return computeScrambleLayout({ puzzle, length, width, maxHeight, fontScale });
};

export default useScrambleLayout;
