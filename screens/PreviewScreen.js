import Page from '../components/Page';
import { useSetting } from '../contexts/LogbookContext';
import ScramblePreview from '../features/preview/ScramblePreview';
import { getPuzzle } from '../puzzles/puzzleTable';

const PreviewScreen = () => {
  const puzzle = getPuzzle(useSetting('activePuzzle'));

  return (
    <Page title="Preview" subtitle={puzzle.name}>
      <ScramblePreview puzzle={puzzle} />
    </Page>
  );
};

export default PreviewScreen;
